import { OPACITY } from '@Constants/Theme';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface TappableProps extends ViewProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** Told how far below the top edge a finger landed. A keyboard's press has no such point. */
  onTouchDown?: (y: number) => void;
  disabled?: boolean;
}

/** The base of every control: it has a role and a label, and shows that it was pressed. */
export function Tappable({ label, onPress, onTouchDown, style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={onTouchDown && (({ nativeEvent }) => onTouchDown(nativeEvent.locationY))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
