import { remembered } from '@planner/core/text/remembered';
import { PixelRatio, StyleSheet } from 'react-native';

const sharing = remembered(
  (flexBasis: number) =>
    StyleSheet.create({ part: { flexBasis, flexGrow: 1, flexShrink: 1 } }).part,
);

/** For a part of a wrapping row: it takes a new line rather than give its text less than this width. */
export const roomFor = (width: number) => sharing(width * PixelRatio.getFontScale());
