import { useRef } from 'react';

/** The first result that is not undefined. An editor starts from it, whatever syncs in later. */
export function useFirstValue<Value>(compute: () => Value | undefined): Value | undefined {
  const first = useRef<Value>(undefined);
  return (first.current ??= compute());
}
