import { useMemo, useRef, useState } from 'react';

export type SheetControl = ReturnType<typeof useSheet>;

/** Drives a `Sheet`. Await `close()` before navigating, so that the two motions do not fight. */
export function useSheet() {
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const waiting = useRef<(() => void)[]>([]);
  const isShown = useRef(false);

  const actions = useMemo(
    () => ({
      open() {
        isShown.current = true;
        setPhase('open');
      },
      async close() {
        if (!isShown.current) return;
        setPhase('closing');
        await new Promise<void>((resolve) => waiting.current.push(resolve));
      },
      onClosed() {
        isShown.current = false;
        setPhase('closed');
        for (const resolve of waiting.current.splice(0)) resolve();
      },
    }),
    [],
  );

  return useMemo(() => ({ phase, ...actions }), [phase, actions]);
}
