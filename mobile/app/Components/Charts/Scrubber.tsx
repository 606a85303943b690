import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  /** What a screen reader says for the chosen step. */
  valueText: string;
  steps: number;
  step: number;
  onChange: (step: number) => void;
  height: number;
  children: ReactNode;
}

const KEY_MOVES: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

/** A chart of equal columns, one of them chosen by touch, arrow keys or a screen reader's swipe. */
export function Scrubber({ label, valueText, steps, step, onChange, height, children }: Props) {
  const [width, setWidth] = useState(1);
  const choose = (wanted: number) => onChange(Math.max(0, Math.min(steps - 1, wanted)));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    choose(Math.floor((nativeEvent.locationX / width) * steps));

  return (
    <View
      accessible
      focusable
      // On iOS only this spelling gives the trait that VoiceOver moves. Browsers get a slider.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps - 1}
      aria-valuenow={step}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      // React Native's types leave out the key events that a browser sends.
      {...{ onKeyDown: ({ key }: { key: string }) => choose(step + (KEY_MOVES[key] ?? 0)) }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={follow}
      onResponderRelease={follow}
      style={{ height }}
    >
      <View aria-hidden style={styles.plot}>
        {children}
      </View>
    </View>
  );
}

// Touches must land on the frame, since `locationX` is measured from whatever was touched.
const styles = StyleSheet.create({ plot: { flex: 1, pointerEvents: 'none', userSelect: 'none' } });
