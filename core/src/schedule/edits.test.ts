import { beforeEach, describe, expect, test } from 'vitest';

import { movedTo } from './draft';
import { Planner } from './testing/planner';
import { activityRow, timingAt } from './testing/rows';

const MON_WED = { freq: 'weekly', weekdays: [1, 3] } as const;
const FORTNIGHT = ['2027-02-01', '2027-02-14'] as const;
const refusal = (code: string, params = {}) => ({ code, params });

let planner: Planner;
beforeEach(async () => {
  planner = new Planner();
  await planner.add('Gym', timingAt('2027-02-01T10:00', 60, MON_WED));
});

describe('overlap', () => {
  test('a clash names the other activity and its date, and touching ends do not clash', async () => {
    await expect(planner.add('Call', timingAt('2027-02-03T10:30'))).rejects.toMatchObject(
      refusal('overlap', { title: 'Gym', day: '2027-02-03' }),
    );
    await planner.add('Call', timingAt('2027-02-03T11:00'));
  });

  test('an activity can be nudged over its own old time', async () => {
    await planner.add('Call', timingAt('2027-02-02T10:00'));
    await planner.change('Call', '2027-02-02', 'this', { timing: timingAt('2027-02-02T10:15') });
    await planner.change('Gym', '2027-02-01', 'this', { timing: timingAt('2027-02-01T10:15') });
    await planner.change('Gym', '2027-02-01', 'this', { timing: timingAt('2027-02-01T10:30') });
    await planner.change('Gym', '2027-02-03', 'future', {
      timing: timingAt('2027-02-03T09:45', 60, MON_WED),
    });
    expect(await planner.agenda('2027-02-01', '2027-02-08')).toEqual([
      '02-01T10:30 Gym',
      '02-02T10:15 Call',
      '02-03T09:45 Gym',
      '02-08T09:45 Gym',
    ]);
  });

  test('one occurrence cannot move onto another of its series', async () => {
    const move = planner.change('Gym', '2027-02-01', 'this', {
      timing: timingAt('2027-02-03T10:30'),
    });
    await expect(move).rejects.toMatchObject(refusal('overlap'));
  });

  test('a refused split saves no part of the series', async () => {
    await planner.add('Exam', timingAt('2027-11-03T12:00'));
    await planner.markDone('Gym', '2027-02-10');
    const before = planner.snapshot();
    const timing = timingAt('2027-02-08T12:00', 60, MON_WED);
    await expect(planner.change('Gym', '2027-02-08', 'future', { timing })).rejects.toMatchObject(
      refusal('overlap', { day: '2027-11-03' }),
    );
    expect(planner.snapshot()).toEqual(before);
  });

  test('a series begun in the past is checked until a year from today', async () => {
    await planner.add('Exam', timingAt('2027-12-20T12:00'));
    const old = timingAt('2024-01-01T12:00', 60, MON_WED);
    await expect(planner.add('Lunch', old)).rejects.toMatchObject(refusal('overlap'));
  });

  test('skipping the clashing dates saves the rest', async () => {
    const daily = timingAt('2027-02-01T10:30', 60, { freq: 'daily', until: '2027-02-04' });
    await expect(planner.add('Class', daily)).rejects.toMatchObject(
      refusal('overlapOnDates', { count: 2 }),
    );
    const all = ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04'];
    await expect(planner.add('Class', daily, {}, all)).rejects.toMatchObject(
      refusal('everyDateSkipped'),
    );
    await planner.add('Class', daily, {}, ['2027-02-01', '2027-02-03']);
    expect(await planner.agenda('2027-02-01', '2027-02-04')).toEqual([
      '02-01T10:00 Gym',
      '02-02T10:30 Class',
      '02-03T10:00 Gym',
      '02-04T10:30 Class',
    ]);
  });
});

describe('one occurrence', () => {
  test.for(['2027-02-02', '2027-01-28', '2027-09-30', '2026-03-05'])(
    'moved to %s, it leaves its old date',
    async (day) => {
      await planner.change('Gym', '2027-02-01', 'this', { timing: timingAt(`${day}T15:00`) });
      expect(await planner.agenda('2027-02-01', '2027-02-01')).toEqual([]);
      expect(await planner.agenda(day, day)).toEqual([`${day.slice(5)}T15:00 Gym`]);
      await expect(planner.add('Call', timingAt(`${day}T15:30`))).rejects.toMatchObject(
        refusal('overlap'),
      );
      await planner.add('Call', timingAt('2027-02-01T10:00'));
    },
  );

  test('deleting one Monday leaves the others', async () => {
    await planner.remove('Gym', '2027-02-01', 'this');
    expect(await planner.agenda(...FORTNIGHT)).toEqual([
      '02-03T10:00 Gym',
      '02-08T10:00 Gym',
      '02-10T10:00 Gym',
    ]);
  });

  test('undoing a mark or a move leaves no row behind', async () => {
    await planner.markDone('Gym', '2027-02-01');
    await planner.markDone('Gym', '2027-02-01', false);
    await planner.change('Gym', '2027-02-03', 'this', {
      title: 'Swim',
      timing: timingAt('2027-05-04T10:00'),
    });
    await planner.change('Gym', '2027-02-03', 'this', {
      title: 'Gym',
      timing: timingAt('2027-02-03T10:00'),
    });
    expect(planner.rows('occurrenceMarks')).toEqual([]);
  });

  test('deleting the last one left removes the series', async () => {
    await planner.remove('Gym', '2027-02-08', 'future');
    await planner.remove('Gym', '2027-02-01', 'this');
    const undo = await planner.remove('Gym', '2027-02-03', 'this');
    expect(planner.snapshot()).toEqual([[], []]);
    await undo();
    expect(await planner.agenda(...FORTNIGHT)).toEqual(['02-03T10:00 Gym']);
  });
});

describe('all future', () => {
  async function markUp() {
    await planner.markDone('Gym', '2027-02-03');
    await planner.remove('Gym', '2027-02-08', 'this');
    await planner.change('Gym', '2027-02-10', 'this', { timing: timingAt('2027-02-11T18:00') });
    await planner.change('Gym', '2027-02-15', 'this', { title: 'Swim' });
  }

  test.for([
    ['2027-02-01', 'Run'],
    ['2027-02-03', 'Gym'],
  ])('renaming from %s keeps skips, moves and done marks', async ([day, firstTitle]) => {
    await markUp();
    await planner.change('Gym', day, 'future', { title: 'Run' });
    expect(await planner.agenda('2027-02-01', '2027-02-17')).toEqual([
      `02-01T10:00 ${firstTitle}`,
      '02-03T10:00 Run done',
      '02-11T18:00 Run',
      '02-15T10:00 Swim',
      '02-17T10:00 Run',
    ]);
  });

  test('editing after the first occurrence was deleted leaves no empty series', async () => {
    await planner.remove('Gym', '2027-02-01', 'this');
    await planner.change('Gym', '2027-02-03', 'future', { title: 'Run' });
    expect(planner.snapshot()).toMatchObject([
      [{ title: 'Run', timing: { start: '2027-02-03T10:00' } }],
      [],
    ]);
  });

  test('a split keeps the rhythm of alternate weeks', async () => {
    await planner.add(
      'Club',
      timingAt('2027-02-02T10:00', 60, { freq: 'weekly', interval: 2, weekdays: [2, 7] }),
    );
    const starts = async () =>
      (await planner.between('2027-02-01', '2027-04-30')).map(({ start }) => start);
    const before = await starts();
    await planner.change('Club', '2027-02-21', 'future', { notes: 'New room' });
    expect(await starts()).toEqual(before);
  });

  test('later edits and deletes reach across an earlier split', async () => {
    await planner.change('Gym', '2027-02-10', 'future', { notes: 'New room' });
    await planner.change('Gym', '2027-02-03', 'future', { title: 'Run' });
    await planner.markDone('Gym', '2027-02-10');
    expect(await planner.agenda('2027-02-10', '2027-02-10')).toEqual(['02-10T10:00 Run done']);
    await planner.remove('Gym', '2027-02-08', 'future');
    expect(await planner.agenda('2027-02-01', '2027-12-31')).toEqual([
      '02-01T10:00 Gym',
      '02-03T10:00 Run',
    ]);
  });

  test('dragging to another weekday swaps that weekday', async () => {
    const timing = movedTo(timingAt('2027-02-03T10:00', 60, MON_WED), timingAt('2027-02-04T12:00'));
    await planner.change('Gym', '2027-02-03', 'future', { timing });
    expect(await planner.agenda(...FORTNIGHT)).toEqual([
      '02-01T10:00 Gym',
      '02-04T12:00 Gym',
      '02-08T12:00 Gym',
      '02-11T12:00 Gym',
    ]);
  });

  test('the done mark survives a change between single and series', async () => {
    await planner.markDone('Gym', '2027-02-01');
    await planner.change('Gym', '2027-02-01', 'future', { timing: timingAt('2027-02-01T10:00') });
    expect(await planner.agenda(...FORTNIGHT)).toEqual(['02-01T10:00 Gym done']);
    await planner.change('Gym', '2027-02-01', 'this', {
      timing: timingAt('2027-02-01T10:00', 60, MON_WED),
    });
    expect(await planner.agenda('2027-02-01', '2027-02-03')).toEqual([
      '02-01T10:00 Gym done',
      '02-03T10:00 Gym',
    ]);
  });

  test.for([
    ['2027-02-01', 'future'],
    ['2027-02-03', 'future'],
    ['2027-02-10', 'this'],
    ['2027-02-17', 'this'],
  ])('Undo takes back a delete at %s of %s', async ([day, scope]) => {
    await markUp();
    await planner.change('Gym', '2027-03-01', 'future', { notes: 'New room' });
    const before = planner.snapshot();
    const undo = await planner.remove('Gym', day, scope);
    expect(planner.snapshot()).not.toEqual(before);
    await undo();
    expect(planner.snapshot()).toEqual(before);
  });

  test.for(['this', 'future'])('Undo of %s is refused once the slot is taken', async (scope) => {
    const undo = await planner.remove('Gym', '2027-02-08', scope);
    await planner.add('Call', timingAt('2027-02-08T10:00'));
    await expect(undo()).rejects.toMatchObject(refusal('overlap', { title: 'Call' }));
  });
});

test('two devices may change different fields, but not the same one', async () => {
  const notes = await planner.changeOf('Gym', '2027-02-08', 'future', { notes: 'Towel' });
  const title = await planner.changeOf('Gym', '2027-02-08', 'future', { title: 'Swim' });
  await planner.change('Gym', '2027-02-03', 'future', { title: 'Run' });
  await planner.edit(notes);
  await expect(planner.edit(title)).rejects.toMatchObject(refusal('changedElsewhere'));
  expect(await planner.between('2027-02-08', '2027-02-08')).toMatchObject([
    { activity: { title: 'Run', notes: 'Towel' } },
  ]);
});

describe('an assignment', () => {
  const DAY = '2027-02-03';
  const assign = (status, readOnly = false) =>
    planner.write((book) =>
      book.insert(
        'activities',
        activityRow('Job', timingAt(`${DAY}T10:30`), {
          status,
          kind: 'service',
          address: '1 Sample Street',
          assignment: {
            companyId: 'c',
            companyName: 'Sample',
            version: 1,
            assignedAt: 0,
            declineReason: null,
            proposed: null,
            readOnly,
          },
        }),
      ),
    );

  test('takes a type, a reminder and a done mark, and nothing else', async () => {
    await assign('accepted');
    await planner.change('Job', DAY, 'this', { typeId: 'study', reminderMin: 60 });
    await planner.markDone('Job', DAY);
    await planner.markDone('Job', DAY, false);
    expect(await planner.get('activities', 'Job')).toMatchObject({
      typeId: 'study',
      kind: 'service',
      address: '1 Sample Street',
      status: 'accepted',
      done: false,
    });
    const locked = refusal('assignmentLocked');
    await expect(
      planner.change('Job', DAY, 'this', { timing: timingAt(`${DAY}T15:00`) }),
    ).rejects.toMatchObject(locked);
    await expect(
      planner.edit({ action: 'activity.delete', id: 'Job', day: DAY, scope: 'this' }),
    ).rejects.toMatchObject(locked);
  });

  test('kept after unlinking is read-only', async () => {
    await assign('accepted', true);
    await expect(planner.markDone('Job', DAY)).rejects.toMatchObject(
      refusal('assignmentCopyReadOnly'),
    );
  });

  test.for([
    ['pending', false],
    ['proposed', false],
    ['accepted', false],
    ['declined', true],
    ['cancelled', true],
  ])('that is %s frees its slot: %s', async ([status, frees]) => {
    await assign(status);
    const saved = await planner.add('Call', timingAt(`${DAY}T11:00`)).then(
      () => true,
      () => false,
    );
    expect(saved).toBe(frees);
  });

  test('on top of a series blocks no edit that leaves those times alone, nor Undo', async () => {
    await assign('pending');
    await expect(planner.markDone('Job', DAY)).rejects.toMatchObject(refusal('doneNeedsAccepting'));
    await planner.change('Gym', '2027-02-01', 'future', { title: 'Run' });
    for (const until of ['2027-02-05', '2027-03-01']) {
      await planner.change('Gym', '2027-02-01', 'future', {
        timing: timingAt('2027-02-01T10:00', 60, { ...MON_WED, until }),
      });
    }
    await (
      await planner.remove('Gym', '2027-02-01', 'future')
    )();
    expect(await planner.agenda(DAY, DAY)).toEqual(['02-03T10:00 Run', '02-03T10:30 Job']);
  });
});

test.for([
  ['endBeforeStart', timingAt('2027-03-02T10:00', 0)],
  ['durationTooShort', timingAt('2027-03-02T10:00', 4)],
  ['durationTooLong', timingAt('2027-03-02T10:00', 14 * 1440 + 1)],
  ['dateInvalid', timingAt('2027-02-30T10:00')],
  ['timeInvalid', timingAt('2027-03-02T24:00')],
  ['timeZoneUnknown', timingAt('2027-03-02T10:00', 60, {}, 'Nowhere/Town')],
  ['intervalInvalid', timingAt('2027-03-02T10:00', 60, { freq: 'daily', interval: 0 })],
  ['intervalTooManyDays', timingAt('2027-03-02T10:00', 60, { freq: 'daily', interval: 366 })],
  ['intervalTooManyWeeks', timingAt('2027-03-02T10:00', 60, { ...MON_WED, interval: 53 })],
  ['weekdaysRequired', timingAt('2027-03-02T10:00', 60, { freq: 'weekly' })],
  ['dateInvalid', timingAt('2027-03-02T10:00', 60, { freq: 'daily', until: 'soon' })],
  ['untilBeforeStart', timingAt('2027-03-02T10:00', 60, { freq: 'daily', until: '2027-03-01' })],
  ['repeatHasNoDates', timingAt('2027-03-02T10:00', 60, { ...MON_WED, until: '2027-03-02' })],
  ['overlapsItself', timingAt('2027-01-05T10:00', 1500, { freq: 'daily', until: '2027-01-09' })],
  ['titleRequired', timingAt('2027-03-02T10:00'), { title: '  ' }],
  ['titleTooLong', timingAt('2027-03-02T10:00'), { title: 'x'.repeat(81) }],
  ['notFound', timingAt('2027-03-02T10:00'), { typeId: 'missing' }],
])('bad input is refused with %s', async ([code, timing, fields]) => {
  await expect(planner.add('Bad', timing, fields)).rejects.toMatchObject({ code });
});
