import { showError } from '@Components/toast';
import { useRef, useState } from 'react';

/** Runs one call at a time. `isBusy` is for the button's spinner, and a failure becomes a toast. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    void action(...args)
      .catch(showError)
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { run, isBusy };
}
