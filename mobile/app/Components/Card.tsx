import { washOf } from '@Constants/colorContrast';
import { RADIUS, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Card({ tint, style, ...rest }: ViewProps & { tint?: string }) {
  const theme = useTheme();
  const backgroundColor = tint ? washOf(tint, theme) : theme.colors.surface;
  return <View {...rest} style={[styles.card, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.sm },
});
