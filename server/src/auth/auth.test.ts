import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS, MINUTE_MS } from '@planner/core/time/days';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { apiClient, PASSWORD, signUpForm } from '../testing/apiUser';
import { startTestServer, type TestServer } from '../testing/testServer';
import { SESSION_IDLE_MS } from './sessions';
import { sessions, users } from './tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-01T12:00:00Z' });
});
afterAll(() => server.stop());

async function takeMail() {
  await server.runJobs();
  const folder = join(server.services.settings.dataDir, 'mail');
  return readdirSync(folder).map((name) => {
    const mail = readFileSync(join(folder, name), 'utf8');
    rmSync(join(folder, name));
    return mail;
  });
}

async function resetCodeFor(email: string) {
  await server.anonymous.auth.requestReset({ email });
  const [mail] = await takeMail();
  return /(?:is|es) (\d{8})/.exec(mail)[1];
}

test('someone a day short of 16 is refused in their language, and nothing is stored', async () => {
  const form = signUpForm({ birthDate: '2011-01-02' });
  await expect(apiClient(server.url, undefined, 'es-MX').auth.signUp(form)).rejects.toMatchObject({
    status: 403,
    message: 'Debes tener 16 años o más para crear una cuenta.',
  });
  expect(await server.services.db.statement((tx) => tx.select().from(users))).toEqual([]);

  const onBirthday = await server.signUp({ birthDate: '2011-01-01' });
  expect(await onBirthday.rows('profiles')).toMatchObject([{ birthDate: '2011-01-01' }]);
});

test('email is trimmed and case-folded, and accents in a password may be composed either way', async () => {
  const { userId } = await server.signUp({ email: ' Mixed@Example.COM ', password: 'contraseña' });
  const session = await server.anonymous.auth.signIn({
    email: 'mixed@example.com ',
    password: 'contrasen\u0303a',
  });
  expect(session).toMatchObject({ userId, email: 'mixed@example.com' });
  await expect(server.signUp({ email: 'MIXED@example.com' })).rejects.toMatchObject({
    code: 'emailTaken',
  });
});

test('a bad field is named', async () => {
  await expect(server.signUp({ password: 'short' })).rejects.toMatchObject({
    status: 400,
    code: 'passwordTooShort',
    data: { field: 'password' },
  });
});

test('passwords and tokens are stored only as hashes', async () => {
  const { token } = await server.signUp();
  const stored = JSON.stringify(
    await server.services.db.transaction(async (tx) => [
      await tx.select().from(users),
      await tx.select().from(sessions),
    ]),
  );
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('sign-in answers an unknown email like a wrong password, up to the same limit', async () => {
  const { email } = await server.signUp();
  for (const tried of [email, 'nobody@example.com']) {
    const guess = () => server.anonymous.auth.signIn({ email: tried, password: 'a wrong guess' });
    for (let attempt = 0; attempt < 10; attempt++) {
      await expect(guess()).rejects.toMatchObject({ status: 403, code: 'wrongCredentials' });
    }
    await expect(guess()).rejects.toMatchObject({ status: 429, data: { minutes: 15 } });
  }
  server.clock.now += 15 * MINUTE_MS;
  expect(await server.anonymous.auth.signIn({ email, password: PASSWORD })).toMatchObject({
    email,
  });
});

test('a reset code works once, and ends every session', async () => {
  const { email, api } = await server.signUp({ locale: 'es' });
  const code = await resetCodeFor(email);
  const typed = {
    email,
    code: ` ${code.slice(0, 4)} ${code.slice(4)}`,
    password: 'a new password',
  };
  const session = await server.anonymous.auth.resetPassword(typed);

  await expect(api.auth.whoAmI()).rejects.toMatchObject({ status: 401 });
  expect(await apiClient(server.url, session.token).auth.whoAmI()).toMatchObject({ email });
  await expect(server.anonymous.auth.resetPassword(typed)).rejects.toMatchObject({
    code: 'resetCodeInvalid',
  });
  await expect(server.anonymous.auth.signIn({ email, password: PASSWORD })).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
});

test('a reset code expires, and an unknown email gets the same reply but no mail', async () => {
  const { email } = await server.signUp();
  const code = await resetCodeFor(email);
  server.clock.now += 15 * MINUTE_MS;
  await expect(
    server.anonymous.auth.resetPassword({ email, code, password: 'a new password' }),
  ).rejects.toMatchObject({ code: 'resetCodeInvalid' });

  expect(await server.anonymous.auth.requestReset({ email: 'nobody@example.com' })).toEqual({});
  expect(await takeMail()).toEqual([]);
});

test('a session lasts while it is used, and ends when idle or signed out', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  server.clock.now += SESSION_IDLE_MS - DAY_MS;
  await active.api.auth.whoAmI();
  server.clock.now += DAY_MS;
  await expect(idle.api.auth.whoAmI()).rejects.toMatchObject({ status: 401 });
  await active.api.auth.signOut();
  await expect(active.api.auth.whoAmI()).rejects.toMatchObject({ status: 401 });
});
