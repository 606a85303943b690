import { currentReplica } from '@Stores/edits';
import type { OutboxEntry } from '@Stores/replica/outboxEntry';
import type { ReplicaState } from '@Stores/replica/replica';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const useReplicaState = <Slice>(select: (state: ReplicaState) => Slice): Slice =>
  useStore(currentReplica().state, useShallow(select));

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

/** The edit in "Needs attention" that an editor was opened to fix. */
export const useRefusedEdit = (key: string | undefined): OutboxEntry | undefined =>
  useReplicaState(({ outbox }) =>
    outbox.find((entry) => entry.key === key && entry.state.status === 'refused'),
  );
