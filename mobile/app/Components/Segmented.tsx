import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  tint?: string;
  /** As wide as its labels, for a place beside other things. */
  compact?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tint,
  compact,
}: Props<Value>) {
  const { colors } = useTheme();
  const fill = tint ?? colors.primary;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !compact && styles.grows,
              isSelected && { backgroundColor: fill },
            ]}
          >
            <AppText
              variant="small"
              centered
              maxFontSizeMultiplier={1.4}
              color={isSelected ? textOn(fill) : colors.muted}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  grows: { flexGrow: 1 },
  segment: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.button,
  },
});
