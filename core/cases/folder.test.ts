import { expect, test } from 'vitest';

import { loadCases } from './loadCases';

const FILES = ['expansion', 'overlap', 'comparison', 'amounts', 'dedupe', 'bills', 'merchants'];

test('the folder holds at least one case', () => {
  expect(FILES.flatMap((name) => loadCases(`${name}.json`))).not.toHaveLength(0);
});
