import { expect, test } from 'vitest';

import { formatInviteCode, inviteCodeFrom, typedCodeSchema } from './inviteCode';

test('codes use 32 unambiguous characters, each equally often', () => {
  const counts = new Map<string, number>();
  for (let byte = 0; byte < 256; byte++) {
    const code = inviteCodeFrom(new Uint8Array(32).fill(byte));
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  expect([...counts.values()]).toEqual(Array(32).fill(8));
});

test.each([formatInviteCode('ABCD2345'), ' abcd 2345\n', 'Ab-Cd–23—45', 'ABCD\u00a02345\u200b'])(
  'reads %j as the clean code',
  (code) => expect(typedCodeSchema.parse({ code })).toEqual({ code: 'ABCD2345' }),
);

test('asks for a code when there is none', () => {
  expect(typedCodeSchema.safeParse({ code: ' - ' }).error?.issues[0]?.message).toBe(
    'inviteCodeRequired',
  );
});
