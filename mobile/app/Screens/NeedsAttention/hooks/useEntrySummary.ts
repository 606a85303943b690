import type { IconName } from '@Components/Icon';
import { useFormat } from '@Hooks/useFormat';
import { i18n } from '@Locales/i18n';
import { formatMoney } from '@planner/core/money/format';
import type { Edit } from '@planner/core/sync/edits';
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

function verbOf(edit: Edit) {
  if (edit.action === 'activity.markDone') return edit.done ? 'done' : 'notDone';
  const verb = edit.action.split('.')[1];
  return verb === 'create' || verb === 'delete' ? verb : 'change';
}

const NAME_FIELDS = ['title', 'name', 'note', 'address'];

function nameOf(row: Row): string | undefined {
  const fields: Record<string, unknown> = row;
  return NAME_FIELDS.map((field) => fields[field]).find(
    (text): text is string => typeof text === 'string' && text !== '',
  );
}

function factsOf(row: Row, format: ReturnType<typeof useFormat>): string[] {
  const facts = [];
  if ('timing' in row) facts.push(format.day(row.timing.start.slice(0, 10)));
  if ('date' in row) facts.push(format.day(row.date));
  if ('amountCents' in row && 'currency' in row) {
    facts.push(formatMoney(row.amountCents, row.currency, format.localeTag));
  }
  return facts;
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

  const [prefix = ''] = edit.action.split('.');
  const subject = isKnownSubject(prefix) ? prefix : 'other';
  const subjectName = i18n.t(`sync.subjects.${subject}`);
  const name = rows.map(nameOf).find(Boolean);
  const verbName = i18n.t(`sync.verbs.${verbOf(edit)}`);
  const details =
    edit.action === 'profile.update'
      ? Object.values(edit.changes).map((change) => change?.to)
      : rows.slice(0, 1).flatMap((row) => factsOf(row, format));

  return {
    icon: SUBJECT_ICONS[subject],
    title: name ?? subjectName,
    subtitle: [name && subjectName, verbName, ...details].filter(Boolean).join(' · '),
  };
}
