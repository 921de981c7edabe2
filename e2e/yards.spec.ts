import { shiftDate } from '@utils/dates';

import { expect, test } from './support/fixtures';
import { listYards, tapMap, UNCONFIRMED_YARD } from './support/yardSteps';

const { address, lat, lng } = UNCONFIRMED_YARD;

test('acceptance 2: an added yard appears with a pin at the geocoded spot', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await phone.openTab('Yards');
  await phone.tap('Add a yard');

  await phone.fill('Yard name', 'Hendricks residence');
  await phone.fill('Address', address);
  await phone.tap('Save yard');

  await phone.getRow('Hendricks residence').click();
  await expect(phone.screen.getByTestId('map-pin').filter({ visible: true })).toBeVisible();
  await expect.poll(() => listYards(company)).toMatchObject([UNCONFIRMED_YARD]);
});

test('a yard is saved while its address lookup hangs', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.interceptApi(/geocode/, 'hang');
  await phone.navigate('YardForm');

  await phone.fill('Yard name', 'Hendricks residence');
  await phone.fill('Address', address);
  await phone.tap('Save yard');

  await expect.poll(() => listYards(company)).toMatchObject([{ address, lat: null }]);
});

test('tapping the map sets a confirmed pin', async ({ company, openPhone }) => {
  const yard = await company.addYard(UNCONFIRMED_YARD);
  const phone = await openPhone(company.admin);
  await phone.navigate('YardForm', { yardId: yard.id });

  await tapMap(phone);
  await phone.tap('Save yard');

  await expect.poll(() => listYards(company)).toMatchObject([{ isPinConfirmed: true }]);
  expect(await listYards(company)).not.toMatchObject([{ lat, lng }]);
});

test('a yard added offline, without a map, keeps its pasted pin', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin, { hasMap: false });
  await phone.openTab('Yards');
  await phone.tap('Add a yard');
  await phone.updateSettings({ isAirplaneMode: true });

  await phone.fill('Yard name', 'Pond lot');
  await phone.fill('Address', address);
  await phone.fill('Coordinates or maps link', 'https://maps.apple.com/?ll=41.781,-72.531');
  await phone.tap('Save yard');
  await expect(phone.getRow('Pond lot')).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: false });

  await expect
    .poll(() => listYards(company))
    .toMatchObject([{ lat: 41.781, lng: -72.531, isPinConfirmed: true }]);
});

test('the form saves a schedule', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const yard = await company.addYard();
  const phone = await openPhone(company.admin);
  await phone.navigate('YardForm', { yardId: yard.id });

  await phone.getRow('Every 2 weeks').click();
  await phone.tap('Usual mower: Choose a mower');
  await phone.getRow(mower.name).click();
  await phone.getByRole('radio', 'Thu').click();
  await phone.tap('Save yard');

  await expect
    .poll(() => listYards(company))
    .toMatchObject([{ schedule: { mowerId: mower.id, weekday: 4, intervalWeeks: 2 } }]);
});

test('leaving the form asks first and keeps the typed text', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.navigate('YardForm');
  await phone.fill('Yard name', 'Pond lot');

  await phone.tap('Back');
  await phone.tap('Keep editing');

  await expect(phone.getField('Yard name')).toHaveValue('Pond lot');
});

test('search ignores accents', async ({ company, openPhone }) => {
  await company.addYard({ name: 'Peña Bakery' });
  await company.addYard({ name: 'Pond lot' });
  const phone = await openPhone(company.admin);
  await phone.openTab('Yards');

  await phone.fill('Search yards', 'pena');

  await expect(phone.getRow('Pond lot')).toBeHidden();
  await expect(phone.getRow('Peña Bakery')).toBeVisible();
});

test('an archived yard is restored from the Archived filter', async ({ company, openPhone }) => {
  const [yard] = await company.addYards(2);
  const phone = await openPhone(company.admin);
  const countArchived = async () => (await listYards(company)).filter(y => y.archived).length;
  await phone.openTab('Yards');
  await phone.getRow(yard.name).click();

  await phone.tap('Archive yard');
  await expect.poll(countArchived).toBe(1);
  await phone.tap('Back');
  await expect(phone.getRow(yard.name)).toBeHidden();

  await phone.getByRole('radio', 'Archived').click();
  await phone.getRow(yard.name).click();
  await phone.tap('Restore yard');
  await expect.poll(countArchived).toBe(0);
});

test('archiving is refused with the job that blocks it', async ({ company, openPhone }) => {
  const job = await company.addJob(await company.addMower('Luis Ortega'));
  const phone = await openPhone(company.admin);
  await phone.navigate('YardDetail', { yardId: job.yardId });
  await expect(phone.getText('On Luis Ortega’s route')).toBeVisible();

  await phone.tap('Archive yard');

  await expect(phone.getText('This yard has 1 unfinished job')).toBeVisible();
  await expect(phone.getRow('Luis Ortega')).toBeVisible();
});

test('scrolling the history loads its next page', async ({ company, openPhone }) => {
  const yard = await company.addYard();
  const addSkippedJob = async (mower: typeof company.admin, daysAgo: number) => {
    const route = await company.addRoute(mower, [yard], shiftDate(company.today, -daysAgo));
    await company.skipJob(route.jobs[0]);
  };
  await addSkippedJob(await company.addMower('Tasha Brooks'), 40);
  for (let daysAgo = 1; daysAgo <= 30; daysAgo += 1) {
    await addSkippedJob(company.admin, daysAgo);
  }
  const phone = await openPhone(company.admin);
  await phone.navigate('YardDetail', { yardId: yard.id });
  await phone.getRow('Skipped').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getRow('Tasha')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('pin check confirms a moved pin and leaves a skipped one', async ({ company, openPhone }) => {
  await company.addYard({ ...UNCONFIRMED_YARD, name: 'Adams' });
  await company.addYard({ ...UNCONFIRMED_YARD, name: 'Baker' });
  const phone = await openPhone(company.admin);
  await phone.openTab('Yards');
  await phone.getByRole('radio', 'Pin needs checking').click();
  await phone.tap('Check 2 pins');

  await tapMap(phone);
  await phone.tap('Confirm pin');
  await expect(phone.getText('Yard 2 of 2')).toBeVisible();
  await phone.tap('Skip');

  await expect(phone.getText('1 pin left to check')).toBeVisible();
  await expect
    .poll(() => listYards(company))
    .toMatchObject([{ isPinConfirmed: true }, { isPinConfirmed: false }]);
});

test('pin check asks before it confirms an unmoved centroid', async ({ company, openPhone }) => {
  await company.addYard(UNCONFIRMED_YARD);
  const phone = await openPhone(company.admin);
  await phone.navigate('PinCheck');

  await phone.tap('Confirm pin');

  await expect(phone.getText('Is the pin on the property?')).toBeVisible();
});
