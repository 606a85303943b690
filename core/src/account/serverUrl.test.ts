import { expect, test } from 'vitest';

import { serverUrlSchema } from './serverUrl';

test.each([
  [' planner.example.com/ ', 'https://planner.example.com'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://example.com/planner/', 'https://example.com/planner'],
])('reads %j as %s', (typed, url) => {
  expect(serverUrlSchema.parse(typed)).toBe(url);
});

test.each([
  '',
  'https://',
  'two words',
  'ftp://example.com',
  'https://a@example.com',
  'example.com?x',
])('refuses %j', (typed) => {
  expect(serverUrlSchema.safeParse(typed).error?.issues[0]?.message).toBe('serverUrlInvalid');
});
