import { FADE_MS, SPACE } from '@Constants/Theme';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePointerClaim } from '../hooks/usePointerClaim';

const TURN_DISTANCE = 70;
const FADE_DISTANCE = 400;
/** A flick counts for as far as it would glide in this many seconds. */
const GLIDE_SECONDS = 0.1;

interface Props {
  /** Called with 1 for the next period and -1 for the previous. */
  onStep: (count: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its content follows a sideways swipe, and the next period slides in from the other side. */
export function SwipeArea({ onStep, style, children }: Props) {
  const { ref, claim, release } = usePointerClaim();
  const offset = useSharedValue(0);
  const latestOnStep = useRef(onStep);
  useEffect(() => {
    latestOnStep.current = onStep;
  });

  const [gesture] = useState(() => {
    function settle(count: number) {
      release();
      const home = withTiming(0, { duration: FADE_MS });
      if (count === 0) return offset.set(home);
      latestOnStep.current(count);
      offset.set(withSequence(withTiming((count * FADE_DISTANCE) / 2, { duration: 0 }), home));
    }

    return Gesture.Pan()
      .activeOffsetX([-SPACE.lg, SPACE.lg])
      .failOffsetY([-SPACE.lg, SPACE.lg])
      .onStart(() => scheduleOnRN(claim))
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX, velocityX }, wasCompleted) => {
        const direction = Math.sign(translationX);
        // Speed only ever adds, since its estimate can point the wrong way as the finger lifts.
        const reach = Math.abs(translationX) + Math.max(0, velocityX * direction) * GLIDE_SECONDS;
        scheduleOnRN(settle, wasCompleted && reach >= TURN_DISTANCE ? -direction : 0);
      });
  });

  const following = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View ref={ref} style={[style, following]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
