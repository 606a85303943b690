import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { MINUTE_MS } from '@planner/core/time/days';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../testing/testServer';

test('a reset code goes through SMTP with its login, and is tried again after a refusal', async () => {
  const received = [];
  let isBusy = true;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) => done(null, { user: `${username} ${password}` }),
    async onData(stream, { user, envelope }, done) {
      const message = await text(stream);
      if (isBusy) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
      received.push({
        user,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        message,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://sender:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const server = await startTestServer({ env: { SMTP_URL, MAIL_FROM: 'App <app@example.com>' } });
  onTestFinished(server.stop);

  const { email } = await server.signUp();
  await server.anonymous.auth.requestReset({ email });
  await server.runJobs();
  expect(received).toEqual([]);

  isBusy = false;
  server.clock.now += MINUTE_MS;
  await server.runJobs();
  expect(received).toMatchObject([{ user: 'sender p@ss', from: 'app@example.com', to: email }]);
  const [, code] = /code is (\d{8})/.exec(received[0].message);
  const reset = server.anonymous.auth.resetPassword({ email, code, password: 'a new password' });
  expect(await reset).toMatchObject({ email });
});
