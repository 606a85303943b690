import type { IconName } from '@Components/Icon';
import type { ColorName } from '@Constants/Theme';
import type { AssignmentStatus, TeamAssignment } from '@planner/core/companies/assignment';

export type ShownStatus = AssignmentStatus | 'done';

export const STATUS_LOOKS: Record<ShownStatus, { color: ColorName; icon: IconName }> = {
  pending: { color: 'warning', icon: 'hourglass-outline' },
  proposed: { color: 'primary', icon: 'swap-horizontal' },
  accepted: { color: 'success', icon: 'checkmark' },
  done: { color: 'success', icon: 'checkmark-done' },
  declined: { color: 'danger', icon: 'close' },
  cancelled: { color: 'neutral', icon: 'ban' },
};

export const shownStatusOf = ({ status, done }: Pick<TeamAssignment, 'status' | 'done'>) =>
  done ? 'done' : status;

export const isWaiting = (status: ShownStatus) => status === 'pending' || status === 'proposed';
