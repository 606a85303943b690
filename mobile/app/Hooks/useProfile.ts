import type { Profile } from '@planner/core/account/profile';
import { Refusal } from '@planner/core/refusals/refusal';
import { useSession } from '@Stores/session';
import { useSyncExternalStore } from 'react';

const subscribeToNothing = () => () => undefined;

/** Undefined while signed out, and until a new device has the account's first rows. */
export function useProfileIfAny(): Profile | undefined {
  const replica = useSession((state) => (state.status === 'signedIn' ? state.replica : null));
  return useSyncExternalStore(replica?.state.subscribe ?? subscribeToNothing, () =>
    replica?.rows.profile(),
  );
}

/** For screens behind the sign-in, which open only once the profile is there. */
export function useProfile(): Profile {
  useProfileIfAny();
  const profile = useSession.getState().replica?.rows.profile();
  if (!profile) throw new Refusal('signedOut');
  return profile;
}
