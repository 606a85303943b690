import { expect, test } from 'vitest';

import { narrowLines } from './narrowLines';

test.each([
  ['Paperwork', 7, 4, 'Paperw…'],
  ['Morning run', 7, 4, 'Morning\nrun'],
  [' Ir  al dentista ', 7, 4, 'Ir al\ndentis…'],
  ['12 Sample Street', 3, 2, '12\nSa…'],
  ['🦷🦷🦷', 2, 1, '🦷…'],
])(
  '"%s" in lines of %i letters carries no word over to the next line',
  (text, letters, lines, wrapped) => {
    expect(narrowLines(text, letters, lines)).toBe(wrapped);
  },
);
