import { Loaded } from '@Components/Companies/Loaded';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { useTeamAssignment } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { slotOnDay } from '@planner/core/companies/copies';
import { isAdmin } from '@planner/core/companies/membership';
import { type Slot, slotOfWindow, windowOfSlot } from '@planner/core/schedule/timing';
import { addDays } from '@planner/core/time/days';
import { dayOfWall, wallTimeSchema } from '@planner/core/time/wallClock';

import { AssignmentForm } from './Components/AssignmentForm';

const BLANK = { kind: 'visit', address: null, lat: null, lng: null, notes: '' } as const;
const USUAL = { start: '09:00', durationMin: 60 };

/** Work that fell through wants someone else. Any other starts on the next day, so it is not sent twice. */
function copyStart({ status, memberId }: TeamAssignment, slot: Slot) {
  if (status === 'declined' || status === 'cancelled') return { slot, memberIds: [] };
  return { slot: slotOnDay(slot, addDays(dayOfWall(slot.start), 1)), memberIds: [memberId] };
}

export default function AssignmentEditorScreen() {
  const { t } = useTranslation();
  const { id, copyOf, companyId, memberId, start } = useParams<'AssignmentEditor'>();
  const { timeZone } = useProfile();
  const tomorrow = addDays(useToday(), 1);
  const companies = useRows('memberships').rows.filter(isAdmin);
  const source = useTeamAssignment(id ?? copyOf);
  const title = t(`companies.editor.${id ? 'edit' : copyOf ? 'copy' : 'new'}`);

  if (source.data) {
    const { assignment, memberName } = source.data;
    const slot = slotOfWindow(windowOfSlot(assignment.slot), timeZone);
    const opening = id ? { slot, memberIds: [assignment.memberId] } : copyStart(assignment, slot);
    const values = { ...assignment, ...opening, companyId: source.data.companyId, otherDays: [] };
    const edited = id ? { id, version: assignment.version, memberName } : undefined;
    return <AssignmentForm title={title} values={values} edited={edited} companies={[]} />;
  }

  const company = companies.find((link) => link.companyId === companyId) ?? companies[0];
  if (id ?? copyOf) {
    return (
      <Screen title={title}>
        <Loaded query={source}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (!company) {
    return (
      <Screen title={title}>
        <EmptyState
          drawing="company"
          title={t('companies.editor.noCompany')}
          hint={t('companies.editor.noCompanyHint')}
        />
      </Screen>
    );
  }
  const slot = {
    start: wallTimeSchema.safeParse(start).data ?? `${tomorrow}T${USUAL.start}`,
    timeZone,
    durationMin: USUAL.durationMin,
  };
  const values = {
    ...BLANK,
    companyId: company.companyId,
    slot,
    memberIds: memberId ? [memberId] : [],
    otherDays: [],
  };
  return <AssignmentForm title={title} values={values} companies={companyId ? [] : companies} />;
}
