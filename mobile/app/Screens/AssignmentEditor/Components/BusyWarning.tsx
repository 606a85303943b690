import { Banner } from '@Components/Banner';
import { capitalize } from '@Hooks/useFormat';
import { useScheduleText } from '@Hooks/useScheduleText';
import { type TakenSlots, useMembers } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { dayOfWall } from '@planner/core/time/wallClock';

const MOST_LISTED = 5;

interface Props {
  companyId: string;
  memberIds: readonly string[];
  taken: TakenSlots;
}

/** Only a warning: an assignment that clashes is still delivered. */
export function BusyWarning({ companyId, memberIds, taken }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const busy = (useMembers(companyId).data?.members ?? [])
    .map(({ id, name }) => ({ name, slots: (memberIds.includes(id) && taken?.get(id)) || [] }))
    .filter(({ slots }) => slots.length > 0);
  const [first] = busy;
  if (!first) return null;

  const shortened = (items: string[]) =>
    items.length > MOST_LISTED
      ? [
          ...items.slice(0, MOST_LISTED - 1),
          t('companies.andMore', { count: items.length - MOST_LISTED + 1 }),
        ]
      : items;
  const lines = busy.map(({ name, slots }) => {
    const dates = shortened(slots.map(({ start }) => text.date(dayOfWall(start)))).join(' · ');
    return busy.length > 1 ? `${name}: ${dates}` : capitalize(dates);
  });
  return (
    <Banner
      tone="warning"
      title={t('companies.editor.busy', { name: first.name, count: busy.length })}
      message={[...shortened(lines), t('companies.editor.busyHint')].join('\n')}
    />
  );
}
