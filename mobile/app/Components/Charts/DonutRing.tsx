import { SIZE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { DonutChart } from 'react-native-chart-kit/v2';

const HOLE_SHARE = 0.6;

interface Props {
  label: string;
  size: number;
  slices: readonly { value: number; color: string; onPress?: () => unknown }[];
}

export default function DonutRing({ label, size, slices }: Props) {
  const { background } = useTheme().colors;
  return (
    <DonutChart
      testID="donut"
      accessibilityLabel={label}
      data={slices.map(({ value, color }) => ({ value, color }))}
      valueKey="value"
      colorKey="color"
      width={size}
      height={size}
      innerRadiusRatio={HOLE_SHARE}
      legend={false}
      theme={{ background }}
      sliceSeparator={{ visible: slices.length > 1, color: background, width: SIZE.thickLine }}
      // A tap opens the slice, so it does not stay highlighted.
      activeSlice={{ inactiveOpacity: 1, activeOffset: 0, activeScale: 1, strokeWidth: 0 }}
      selectionAnimation={false}
      interaction={
        slices.some(({ onPress }) => onPress)
          ? { mode: 'tap', onSelect: ({ index }) => slices[index]?.onPress?.() }
          : 'none'
      }
    />
  );
}
