import { OPACITY } from '@Constants/Theme';
import type { KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TappableProps } from './Tappable';

const PRESS_KEYS = ['Enter', ' '];
const MARK = { tappable: '' };

document.head.appendChild(document.createElement('style')).textContent =
  `[data-tappable]:not([aria-disabled]) { cursor: pointer; touch-action: manipulation }
   [data-tappable]:not([aria-disabled]):active { opacity: ${OPACITY.pressed} }`;

/** A browser tracks presses itself, at half of what `Pressable` costs to draw. */
export function Tappable({ label, onPress, onTouchDown, style, disabled, ...rest }: TappableProps) {
  const browserProps = {
    dataSet: MARK,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress();
    },
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const { key, repeat, target, currentTarget } = event;
      if (target !== currentTarget || !PRESS_KEYS.includes(key)) return;
      event.preventDefault();
      if (!repeat) currentTarget.click();
    },
  };
  return (
    <View
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onPointerDown={onTouchDown && (({ nativeEvent }) => onTouchDown(nativeEvent.offsetY))}
      style={[style, disabled && styles.disabled]}
      {...browserProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: OPACITY.disabled } });
