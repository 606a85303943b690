import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<void>;

/** Sends through SMTP or, with none set, writes `.eml` files to `mail/` in the data folder. */
export function createMailer({ smtpUrl, mailFrom: from, dataDir }: Settings): Mailer {
  if (smtpUrl) {
    const smtp = createTransport(smtpUrl);
    return async (mail) => void (await smtp.sendMail({ from, ...mail }));
  }
  const composer = createTransport({ streamTransport: true, buffer: true });
  const folder = join(dataDir, 'mail');
  return async (mail) => {
    const { message } = await composer.sendMail({ from, ...mail });
    const path = join(folder, `${Date.now()}-${randomUUID()}`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(path, message, { mode: 0o600 });
    await rename(path, `${path}.eml`);
  };
}
