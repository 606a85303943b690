import { expect, test } from 'vitest';

import { narrowLines } from './narrowLines';

test.each([
  ['Paperwork', ['Paperwork']],
  ['Morning run', ['Morning', 'run']],
  [' Ir  al dentista ', ['Ir al', 'dentista']],
])('"%s" in lines of seven letters is never broken inside a word', (text, lines) => {
  expect(narrowLines(text, 7)).toEqual(lines);
});
