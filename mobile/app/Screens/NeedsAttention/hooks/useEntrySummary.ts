import type { IconName } from '@Components/Icon';
import { useFormat } from '@Hooks/useFormat';
import { i18n } from '@Locales/i18n';
import type { Row } from '@planner/core/sync/tables';
import { readBook } from '@Stores/edits';
import type { OutboxEntry } from '@Stores/replica/outboxEntry';
import { useQuery } from '@tanstack/react-query';

const SUBJECT_ICONS = {
  activity: 'calendar',
  activityType: 'color-palette',
  transaction: 'wallet',
  category: 'pricetags',
  bill: 'receipt',
  profile: 'settings',
  place: 'location',
  other: 'document',
} satisfies Record<string, IconName>;

const isKnownSubject = (subject: string): subject is keyof typeof SUBJECT_ICONS =>
  subject in SUBJECT_ICONS;

const NAME_FIELDS = ['title', 'name', 'note', 'address'];

function nameOf(row: Row): string | undefined {
  const fields: Record<string, unknown> = row;
  return NAME_FIELDS.map((field) => fields[field]).find(
    (text): text is string => typeof text === 'string' && text !== '',
  );
}

/** What an edit in the outbox is about, in the user's words. */
export function useEntrySummary({ key, edit, changes }: OutboxEntry) {
  const format = useFormat();
  // A deletion holds no row, but the cache does until the server has agreed to it.
  const { data: storedRow } = useQuery({
    queryKey: ['outboxEntry', key],
    queryFn: async () =>
      (changes[0] && (await readBook().get(changes[0].table, changes[0].id, changes[0].bucket))) ??
      null,
  });
  const rows = [...changes.map(({ row }) => row), storedRow].filter((row) => !!row);

  const [prefix = '', verb] = edit.action.split('.');
  const subject = isKnownSubject(prefix) ? prefix : 'other';
  const subjectName = i18n.t(`sync.subjects.${subject}`);
  const name = rows.map(nameOf).find(Boolean);
  const date = rows.flatMap((row) => ('date' in row ? [format.day(row.date)] : []))[0];
  const verbName = i18n.t(`sync.verbs.${verb === 'create' || verb === 'delete' ? verb : 'change'}`);

  return {
    icon: SUBJECT_ICONS[subject],
    title: name ?? subjectName,
    subtitle: [name && subjectName, verbName, date].filter(Boolean).join(' · '),
  };
}
