import { SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HourLines } from './HourLines';
import { useGridMetrics } from './metrics';
import type { GridScroll } from './useGridScroll';

/** A scrolling 24-hour frame. Its children, usually `GridColumn`s, stand side by side in it. */
export function TimeGrid({ scroll, children }: { scroll: GridScroll; children: ReactNode }) {
  const { dayHeight, gutterWidth } = useGridMetrics();
  return (
    <ScrollView {...scroll.scrollProps} contentContainerStyle={styles.content}>
      <View style={{ height: dayHeight }}>
        <HourLines />
        <View style={[styles.body, { marginLeft: gutterWidth }]}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  body: { flex: 1, flexDirection: 'row', marginRight: SPACE.xs, overflow: 'hidden' },
});
