import { getWeekday } from '@utils/dates';

import { expect, test } from './support/fixtures';
import {
  getStopNames,
  getYardNames,
  openRoute,
  openStopMenu,
  pickYards,
  startNewRoute,
} from './support/planningSteps';
import { listYards } from './support/yardSteps';

test('acceptance 4: the mower is notified of a built and reordered route, and sees its order', async ({
  company,
  openPhone,
}) => {
  const mower = await company.addMower();
  const [first, second, third] = await company.addYards(3);
  const mowerPhone = await openPhone(mower);
  await expect(mowerPhone.getText('No jobs assigned today')).toBeVisible();
  const phone = await openPhone(company.admin);

  await startNewRoute(phone, mower.name);
  await pickYards(phone, [first, second, third]);
  const handles = phone.screen.getByTestId('drag-handle');
  await phone.drag(handles.nth(2), handles.nth(0));
  await expect(phone.getRow(`1 ${third.name}`)).toBeVisible();
  await phone.tap('Save and notify Luis');

  await expect
    .poll(async () => (await mowerPhone.getOutput()).notifications)
    .toMatchObject([{ title: 'Route updated', body: 'Your route for today changed.' }]);
  await expect(mowerPhone.screen.getByTestId('stop-row')).toContainText(
    getYardNames([third, first, second]),
  );
});

test('Move down reorders a stop without dragging', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const [first, second] = await company.addYards(2);
  await company.addRoute(mower, [first, second]);
  const phone = await openPhone(company.admin);

  await openRoute(phone, mower.name);
  await openStopMenu(phone, first);
  await phone.tap('Move down');
  await phone.tap('Save and notify Luis');

  await expect.poll(() => getStopNames(company, mower)).toEqual([second.name, first.name]);
});

test('a removed stop leaves the route', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const [first, second] = await company.addYards(2);
  await company.addRoute(mower, [first, second]);
  const phone = await openPhone(company.admin);

  await openRoute(phone, mower.name);
  await openStopMenu(phone, first);
  await phone.tap('Remove from route');
  await phone.tap('Save and notify Luis');

  await expect.poll(() => getStopNames(company, mower)).toEqual([second.name]);
});

test('leaving with unsaved stops asks first', async ({ company, openPhone }) => {
  const yards = await company.addYards(1);
  const phone = await openPhone(company.admin);
  await startNewRoute(phone, company.admin.name);
  await pickYards(phone, yards);

  await phone.tap('Back');

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});

test('a full disk fails the save and keeps the edits', async ({ company, openPhone }) => {
  const yards = await company.addYards(1);
  const phone = await openPhone(company.admin);
  await startNewRoute(phone, company.admin.name);
  await pickYards(phone, yards);
  await phone.updateSettings({ isDiskFull: true });

  await phone.tap('Save route');

  await expect(phone.screen.getByRole('alert')).toBeVisible();
  await expect(phone.getText(yards[0].name)).toBeVisible();
});

test.describe('Shorten route', () => {
  const STEPS_NORTH = [0, 2, 1, 3];
  const getPosition = (index: number) => ({ lat: 39.7 + STEPS_NORTH[index] / 100, lng: -89.6 });

  test('saves the shorter order', async ({ company, openPhone }) => {
    const mower = await company.addMower();
    const [a, c, b, d] = await company.addYards(4, getPosition);
    await company.addRoute(mower, [a, c, b, d]);
    const phone = await openPhone(company.admin);

    await openRoute(phone, mower.name);
    await phone.tap('Shorten route');
    await expect(phone.getText('1.4 mi shorter')).toBeVisible();
    await phone.tap('Save and notify Luis');

    await expect.poll(() => getStopNames(company, mower)).toEqual(getYardNames([a, b, c, d]));
  });

  test('can be undone', async ({ company, openPhone }) => {
    const mower = await company.addMower();
    await company.addRoute(mower, await company.addYards(4, getPosition));
    const phone = await openPhone(company.admin);

    await openRoute(phone, mower.name);
    await phone.tap('Shorten route');
    await phone.tap('Undo');

    await expect(phone.getText('3.5 mi')).toBeVisible();
  });
});

test('Repeat this route schedules its yards in their order', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const [okafor, hendricks] = await company.addYards(2);
  await company.addRoute(mower, [hendricks, okafor]);
  const phone = await openPhone(company.admin);

  await openRoute(phone, mower.name);
  await phone.tap('More options');
  await phone.getRow('Repeat this route').click();
  await phone.getRow('Every 2 weeks').click();
  await phone.tap('Repeat 2 yards');

  const schedule = { mowerId: mower.id, weekday: getWeekday(company.today), intervalWeeks: 2 };
  await expect
    .poll(() => listYards(company))
    .toMatchObject([
      { id: hendricks.id, schedule: { ...schedule, sequence: 1 } },
      { id: okafor.id, schedule: { ...schedule, sequence: 2 } },
    ]);
});

test('an admin with a route opens it from Home', async ({ company, openPhone }) => {
  await company.addJob(company.admin);
  const phone = await openPhone(company.admin);

  await phone.getRow('Work my route').click();

  await expect(phone.getButton('Open job')).toBeVisible();
});

test("a new company's checklist ends with its first route", async ({ company, openPhone }) => {
  const yards = await company.addYards(1);
  const phone = await openPhone(company.admin);

  await phone.getRow('Build a route').click();
  await phone.getRow(company.admin.name).click();
  await pickYards(phone, yards);
  await phone.tap('Save route');

  await expect(phone.screen.getByTestId('route-card')).toBeVisible();
  await expect(phone.getRow('Build a route')).toHaveCount(0);
});

test('one tap selects the matches of a search that have no job that week', async ({
  company,
  openPhone,
}) => {
  const [plannedYard] = await company.addYards(3, () => ({ notes: 'Monday crew' }));
  await company.addYard();
  await company.addRoute(await company.addMower('Tasha Brooks'), [plannedYard]);
  await company.addMower('Luis Ortega');
  const phone = await openPhone(company.admin);
  await startNewRoute(phone, 'Luis Ortega');
  await phone.tap('Add yards');

  await phone.fill('Search yards', 'monday crew');
  await phone.tap('Select 2');

  await expect(phone.getButton('Add 2 yards')).toBeVisible();
});
