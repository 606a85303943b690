import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * What a screen shows, kept in its route so that a link or a reload shows the same. A change is
 * painted first and stored after, since storing it draws every navigator above the screen again.
 */
export function useShownParams<Params extends object>() {
  const navigation = useNavigation<{ setParams: (params: Partial<Params>) => void }>();
  const stored = useRoute().params as Partial<Params> | undefined;
  const [latest, setLatest] = useState<{ over: typeof stored; changes: Partial<Params> }>();
  const unstored = latest?.over === stored ? latest?.changes : undefined;
  // Otherwise it would come back if the route ever returned to those params.
  if (latest && !unstored) setLatest(undefined);

  useEffect(() => {
    if (!unstored) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => navigation.setParams(unstored));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [navigation, unstored]);

  const change = useLatestCallback((changes: Partial<Params>) =>
    setLatest({ over: stored, changes: { ...unstored, ...changes } }),
  );
  return [{ ...stored, ...unstored } as Partial<Params>, change] as const;
}
