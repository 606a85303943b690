import { en } from './en';
import { es } from './es';
import { i18n } from './i18n';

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

test('a sign stays on the line of its amount, and other values stay as they are', () => {
  expect(i18n.t('money.inMonth', { amount: '−$5.00', month: '<C++ & co>' })).toBe(
    '−\u2060$5.00 in <C++ & co>',
  );
});
