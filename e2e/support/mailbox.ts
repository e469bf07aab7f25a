// A local SMTP server, from the server's test dependencies, that stores each mail as a file.
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '@dev/scripts/environment';
import { startService } from '@dev/scripts/processes';

import { APP_PORT, HOST, RUN_DIRECTORY } from './settings';

const SMTP_PORT = APP_PORT + 2000;
const MAIL_DIRECTORY = path.join(RUN_DIRECTORY, 'mail');

/** Resolves the environment variables that make an API server send its mail there. */
export async function startSmtpServer() {
  await rm(MAIL_DIRECTORY, { recursive: true, force: true });
  await mkdir(RUN_DIRECTORY, { recursive: true });
  startService(
    path.join(ROOT_DIRECTORY, 'server/.venv/bin/python'),
    [
      '-m',
      'aiosmtpd',
      '--nosetuid',
      `--listen=${HOST}:${SMTP_PORT}`,
      '--class=aiosmtpd.handlers.Mailbox',
      MAIL_DIRECTORY,
    ],
    {},
  );
  return {
    SMTP_HOST: HOST,
    SMTP_PORT: String(SMTP_PORT),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SMTP_FROM: 'Prelift <prelift@example.com>',
  };
}

async function findMail(recipient: string) {
  const directory = path.join(MAIL_DIRECTORY, 'new');
  const fileNames = await readdir(directory);
  const mails = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8')),
  );
  return mails.find((mail) => mail.includes(`X-RcptTo: ${recipient}`));
}

/** Resolves the MIME source of a mail to `recipient`. */
export async function waitForMail(recipient: string, timeoutMs?: number) {
  await expect.poll(() => findMail(recipient), { timeout: timeoutMs }).toBeDefined();
  return (await findMail(recipient))!;
}
