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

test.each(['localhost:3000', 'Laptop.local', '10.0.2.2', '172.31.0.9', '[::1]', '[fd12::1]:80'])(
  'allows plain HTTP to %s',
  (host) => expect(serverUrlSchema.safeParse(`http://${host}`).success).toBe(true),
);

test.each([
  'example.com',
  '192.168.1.20.example.com',
  'laptop.local.example.com',
  '172.32.0.9',
  '3221225985',
  '[2001:db8::1]',
])('refuses plain HTTP to %s', (host) => {
  const { error } = serverUrlSchema.safeParse(`HTTP://${host}`);
  expect(error?.issues.map(({ message }) => message)).toEqual(['serverUrlInsecure']);
});
