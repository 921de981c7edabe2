import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const CSV_HEADER =
  'date,mower,yard,address,status,started,completed,minutes,startDistanceM,endDistanceM,flagged,issues,notes';

/** Returns the text of the shared file, which for a PDF is its HTML. */
async function exportReport(phone: Phone, format: 'CSV' | 'PDF'): Promise<string> {
  await phone.tap(`Export ${format}`);
  await expect.poll(async () => (await phone.getOutput()).sharedFiles).toHaveLength(1);
  return (await phone.getOutput()).sharedFiles[0]!.text;
}

function splitLines(csv: string): string[] {
  return csv.trim().split('\r\n');
}

test('acceptance 10: a CSV of 2 completed jobs has a header and 2 rows with their minutes', async ({
  company,
  openPhone,
}) => {
  const mower = await company.addMower();
  await company.completeJob(await company.addJob(mower, { address: '1 Elm Street' }), {
    minutes: 20,
  });
  await company.completeJob(await company.addJob(mower, { address: '2 Elm Street' }), {
    minutes: 32.5,
  });
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');

  const [header, ...rows] = splitLines(await exportReport(phone, 'CSV'));

  const minutesIndex = CSV_HEADER.split(',').indexOf('minutes');
  expect(header).toBe(CSV_HEADER);
  expect(rows.map(row => row.split(',')[minutesIndex])).toEqual(['20.0', '32.5']);
});

test('an empty range says so and exports only the header', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');

  await expect(phone.getText('No jobs in range')).toBeVisible();
  expect(splitLines(await exportReport(phone, 'CSV'))).toEqual([CSV_HEADER]);
});

test('the mower filter applies to the export', async ({ company, openPhone }) => {
  await company.completeJob(await company.addJob(await company.addMower('Luis Ortega')));
  await company.completeJob(await company.addJob(await company.addMower('Tasha Brooks')));
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');

  await phone.tap('Mower');
  await phone.getRow('Tasha Brooks').click();
  const [, ...rows] = splitLines(await exportReport(phone, 'CSV'));

  expect(rows).toEqual([expect.stringContaining('Tasha Brooks')]);
});

test('the report is current when its tab opens again', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');
  await expect(phone.getText('No jobs in range')).toBeVisible();
  await phone.openTab('Settings');
  await company.completeJob(
    await company.addJob(await company.addMower(), { name: 'Marsh rental' }),
  );

  await phone.openTab('Reports');

  await expect(phone.getRow('Marsh rental')).toBeVisible();
});

test('a PDF has the company and a row with both thumbnails', async ({
  company,
  openPhone,
  page,
}) => {
  const job = await company.addJob(await company.addMower(), { name: 'Smith & <Sons>' });
  await company.completeJob(job);
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');

  await page.setContent(await exportReport(phone, 'PDF'));

  await expect(page.getByRole('heading', { name: 'Maple Ridge Lawn Care' })).toBeVisible();
  const thumbnails = page.locator('.job', { hasText: 'Smith & <Sons>' }).locator('img');
  await expect(thumbnails.first()).toHaveJSProperty('naturalWidth', 320);
  await expect(thumbnails.nth(1)).toHaveJSProperty('naturalWidth', 320);
});

test('cancelling a PDF brings the export buttons back', async ({ company, openPhone }) => {
  await company.completeJob(await company.addJob(await company.addMower()));
  const phone = await openPhone(company.admin);
  await phone.openTab('Reports');
  await phone.interceptApi(/\/photos/, 'hang');
  await phone.tap('Export PDF');

  await phone.tap('Cancel');

  await expect(phone.getButton('Export PDF')).toBeEnabled();
});
