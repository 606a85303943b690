import { expect, test } from 'vitest';

import { narrowLines } from './narrowLines';

test.each([
  ['Paperwork', 7, 4, 'Paperwork'],
  ['Morning run', 7, 4, 'Morning\nrun'],
  [' Ir  al dentista ', 7, 4, 'Ir al\ndentista'],
  ['12 Sample Street', 3, 2, '12\nSample'],
])('"%s" in lines of %i letters never breaks inside a word', (text, letters, lines, wrapped) => {
  expect(narrowLines(text, letters, lines)).toBe(wrapped);
});
