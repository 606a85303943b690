import { Button } from '@Components/Button';
import { OccurrenceCard } from '@Components/OccurrenceCard';
import { Section } from '@Components/Section';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useNow } from '@Hooks/useNow';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import { occurrencesIn } from '@planner/core/schedule/occurrences';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { LAST_DAY } from '@planner/core/time/days';
import { useMemo, useState } from 'react';

const PAGE = 3;

/** Assignments that wait for the user's answer and are not over, soonest first. */
export function Unanswered() {
  const { t } = useTranslation();
  const now = useNow();
  const { typeOf } = useActivityTypes();
  const [shown, setShown] = useState(PAGE);
  const { rows } = useRows('activities', { from: monthsToRead({ from: now, to: now }).from });
  const waiting = useMemo(() => {
    const activities = rows.filter(({ status }) => status === 'pending');
    return occurrencesIn({ activities, marks: [] }, { from: now, to: Date.parse(LAST_DAY) });
  }, [rows, now]);

  if (waiting.length === 0) return null;
  return (
    <Section title={t('companies.unanswered')}>
      {waiting.slice(0, shown).map((occurrence) => (
        <OccurrenceCard
          key={occurrence.activity.id}
          occurrence={occurrence}
          type={typeOf(occurrence.activity)}
          showsDate
        />
      ))}
      {waiting.length > shown && (
        <Button
          compact
          variant="text"
          label={t('companies.andMore', { count: waiting.length - shown })}
          onPress={() => setShown(shown * PAGE)}
        />
      )}
    </Section>
  );
}
