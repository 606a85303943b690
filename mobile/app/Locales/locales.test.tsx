import { en } from './en';
import { es } from './es';

/** Each string's key with the names of its placeholders. The type check covers only the keys. */
const placeholders = (texts: object, prefix = ''): string[] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [...new Set(text.match(/(?<=\{\{)\w+/g))].map((name) => `${prefix}${key}: ${name}`)
      : placeholders(text, `${prefix}${key}.`),
  );

test('Spanish and English strings take the same values', () => {
  expect(placeholders(es).sort()).toEqual(placeholders(en).sort());
});
