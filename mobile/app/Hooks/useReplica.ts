import { NavigationContext } from '@react-navigation/native';
import { currentReplica } from '@Stores/edits';
import type { OutboxEntry } from '@Stores/replica/outboxEntry';
import type { ReplicaState } from '@Stores/replica/replica';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

const COVERED_DELAY_MS = 400;

/** A screen that is covered by another hears of a change late, so that the one on top goes first. */
export function useReplicaState<Slice>(select: (state: ReplicaState) => Slice): Slice {
  const { state } = currentReplica();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopOnFocus = screen?.addListener('focus', notify);
      const stopOnChange = state.subscribe(() => {
        clearTimeout(timer);
        if (screen?.isFocused() === false) timer = setTimeout(notify, COVERED_DELAY_MS);
        else notify();
      });
      return () => {
        clearTimeout(timer);
        stopOnFocus?.();
        stopOnChange();
      };
    },
    [state, screen],
  );
  const selectShallow = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectShallow(state.getState()));
}

/** False after a sync that could not reach the server. */
export const useIsOnline = (): boolean =>
  useReplicaState(
    ({ syncFault }) => syncFault?.code !== 'needsConnection' && syncFault?.code !== 'timedOut',
  );

/** Ids of the rows that have an unsent edit, which screens dim. */
export const useQueuedIds = (): ReadonlySet<string> =>
  useReplicaState(
    ({ outbox }) =>
      new Set(
        outbox
          .filter(({ state }) => state.status === 'queued')
          .flatMap(({ changes }) => changes.map(({ id }) => id)),
      ),
  );

/** Whether any of these rows has an unsent edit. Edits to other rows cause no render. */
export const useIsQueued = (...ids: string[]): boolean =>
  useReplicaState(({ outbox }) =>
    outbox.some(
      ({ state, changes }) =>
        state.status === 'queued' && changes.some(({ id }) => ids.includes(id)),
    ),
  );

/** The edit in "Needs attention" that an editor was opened to fix. */
export const useRefusedEdit = (key: string | undefined): OutboxEntry | undefined =>
  useReplicaState(({ outbox }) =>
    outbox.find((entry) => entry.key === key && entry.state.status === 'refused'),
  );
