import { expect } from '@playwright/test';

import { CAUGHT_MAIL_PATH, type CaughtMail } from '../../dev/caughtMail';
import { API_PATH } from '../../dev/preview/launchOptions';
import { runPythonModule } from '../../dev/stack/python';

const MAIL_TIMEOUT_MS = 45_000;

export function getPreviewUrl(): string {
  return new URL(process.env.PREVIEW_URL ?? '').origin;
}

export function getApiUrl(): string {
  return getPreviewUrl() + API_PATH;
}

/** Returns the mail caught for `email`, newest first. */
async function listMail(email: string): Promise<CaughtMail[]> {
  const response = await fetch(getPreviewUrl() + CAUGHT_MAIL_PATH);
  const messages: CaughtMail[] = await response.json();
  return messages.filter(message => message.to === email);
}

/** Waits for mail to `email` with a link that contains `linkPart`, and returns that link. */
export async function waitForMailLink(email: string, linkPart: string): Promise<string> {
  let link: string | undefined;
  await expect(async () => {
    const links = (await listMail(email)).flatMap(message => message.links);
    link = links.find(candidate => candidate.includes(linkPart));
    expect(link, `a link with "${linkPart}" in mail to ${email}`).toBeDefined();
  }).toPass({ timeout: MAIL_TIMEOUT_MS, intervals: [200] });
  return link!;
}

/** Reaches a state that no endpoint can, such as an expired link. */
export function executeSql(statement: string): Promise<void> {
  return runPythonModule(['dev.execute_sql', statement], {
    ...process.env,
    DATABASE_URL: process.env.STACK_DATABASE_URL,
  });
}
