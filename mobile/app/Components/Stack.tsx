import { SPACE } from '@Constants/Theme';
import { remembered } from '@planner/core/text/remembered';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'sm', fill, style, ...rest }: Props) {
  return <View {...rest} style={[gapStyle(gap), fill && styles.fill, style]} />;
}

/** Children side by side, centred on one line. */
export function Inline({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack {...rest} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

const gapStyle = remembered(
  (gap: keyof typeof SPACE) => StyleSheet.create({ spaced: { gap: SPACE[gap] } }).spaced,
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
