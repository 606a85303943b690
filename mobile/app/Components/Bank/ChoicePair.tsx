import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '../Stack';

/** Buttons that share a line, and take one each when their words need the room. */
export function ChoicePair({ children }: { children: ReactNode }) {
  return (
    <Inline wrap>
      {Children.map(children, (button) => button && <View style={styles.choice}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, maxWidth: '100%' } });
