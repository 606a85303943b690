import { AppText } from '@Components/AppText';
import type { MapViewState } from '@Components/Map/mapProps';
import { SIZE, SPACE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { scaleBarAt } from '@planner/core/route/distance';
import { View } from 'react-native';

const WIDEST = 100;

export function ScaleBar({ view }: { view: MapViewState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, label } = scaleBarAt(view, WIDEST, useFormat().localeTag);
  return (
    <View accessible role="img" aria-label={t('route.scale', { distance: label })}>
      <AppText variant="caption" allowFontScaling={false}>
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    height: SPACE.xs,
    borderWidth: SIZE.thickLine,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
