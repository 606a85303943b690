import { SIZE, SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { NoticeAction } from './Banner';
import { Button } from './Button';
import { Drawing, type DrawingName, Trail } from './Drawing';

const TRAIL_HEIGHT = { min: 60, max: 200 };

interface Props {
  drawing: DrawingName;
  title: string;
  hint?: string;
  action?: NoticeAction;
  /** Points at the tab bar's "+". */
  hasTrail?: boolean;
  children?: ReactNode;
}

export function EmptyState({ drawing, title, hint, action, hasTrail, children }: Props) {
  return (
    <View style={styles.frame}>
      <View style={styles.message}>
        <Drawing name={drawing} />
        <AppText variant="section" centered>
          {title}
        </AppText>
        {!!hint && (
          <AppText variant="small" tone="muted" centered>
            {hint}
          </AppText>
        )}
        {action && <Button {...action} />}
        {children}
      </View>
      {hasTrail && (
        <View aria-hidden style={styles.trail}>
          <View style={StyleSheet.absoluteFill}>
            <Trail />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', pointerEvents: 'box-none' },
  message: {
    flexGrow: 1,
    maxWidth: SIZE.dialogWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  trail: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: TRAIL_HEIGHT.min,
    maxHeight: TRAIL_HEIGHT.max,
    pointerEvents: 'none',
  },
});
