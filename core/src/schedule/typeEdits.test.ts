import { beforeEach, expect, test } from 'vitest';

import { sortTypes, typeName } from './defaultTypes';
import { Planner } from './testing/planner';
import { timingAt } from './testing/rows';

let planner: Planner;
beforeEach(() => {
  planner = new Planner();
});

const remove = (id, reassignTo = null) =>
  planner.edit({ action: 'activityType.delete', id, reassignTo });

test('default names follow the language until renamed', async () => {
  await planner.edit({
    action: 'activityType.update',
    id: 'work',
    changes: { name: { from: 'Trabajo', to: 'Office' } },
  });
  await planner.edit({
    action: 'activityType.update',
    id: 'study',
    changes: { color: { to: '#abcdef' } },
  });
  const names = sortTypes(planner.rows('activityTypes')).map((type) => typeName(type, 'es'));
  expect(names).toEqual(['Office', 'Visita', 'Estudio', 'Personal']);
});

test('a name is taken whatever its case and accents', async () => {
  const fields = { name: ' wórk', color: '#123456', kind: 'general' } as const;
  await expect(
    planner.edit({ action: 'activityType.create', id: 'x', fields }),
  ).rejects.toMatchObject({ code: 'typeNameTaken' });
});

test('an activity takes the kind of its type, and only a visit keeps an address', async () => {
  await planner.add('a', timingAt('2027-02-01T10:00'), {
    typeId: 'visit',
    address: '1 Sample Street',
  });
  expect(planner.rows('activities')).toMatchObject([{ kind: 'visit', address: '1 Sample Street' }]);
  await planner.change('a', '2027-02-01', 'this', { typeId: 'work' });
  expect(planner.rows('activities')).toMatchObject([{ kind: 'general', address: null }]);
});

test('a type in use, even by one occurrence, is reassigned before deletion', async () => {
  await planner.add('a', timingAt('2027-02-01T10:00', 60, { freq: 'daily' }));
  await planner.change('a', '2027-02-02', 'this', { typeId: 'study' });
  await expect(remove('study')).rejects.toMatchObject({ code: 'typeInUse' });
  await expect(remove('study', 'study')).rejects.toMatchObject({ code: 'notFound' });
  await remove('study', 'personal');
  await remove('work', 'visit');
  expect(await planner.between('2027-02-01', '2027-02-02')).toMatchObject([
    { activity: { typeId: 'visit', kind: 'visit' } },
    { activity: { typeId: 'personal', kind: 'general' } },
  ]);
});

test('the last type stays', async () => {
  for (const id of ['work', 'visit', 'study']) await remove(id);
  await expect(remove('personal')).rejects.toMatchObject({ code: 'lastType' });
});
