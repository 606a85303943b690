import { SIZE, SPACE, TYPE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { FIRST_DAY, LAST_DAY } from '@planner/core/time/days';
import { useState } from 'react';

import { FieldFrame } from './FieldFrame';
import type { DateTimeBoxProps } from './wallClock';

export function DateTimeBox({ mode, value, onChange, min, max, ...field }: DateTimeBoxProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The browser draws its own icon, which opens its picker.
  return (
    <FieldFrame {...field} icon={undefined} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={!!field.error}
        value={value}
        {...(mode === 'date' && { min: min ?? FIRST_DAY, max: max ?? LAST_DAY })}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          flex: 1,
          width: 0,
          height: SIZE.field - 2 * SIZE.line,
          padding: `0 ${SPACE.sm}px 0 ${SPACE.md}px`,
          border: 'none',
          outline: 'none',
          background: 'none',
          color: theme.colors.text,
          colorScheme: theme.mode,
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
