import { createEmail, PASSWORD } from './support/accounts';
import { signUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { completeOpenJob, startOpenJob } from './support/mowerSteps';
import type { Phone } from './support/Phone';
import { openRoute, pickYards, startNewRoute } from './support/planningSteps';
import { waitForMailLink } from './support/stack';
import { tapMap } from './support/yardSteps';

const MOWER_NAME = 'Luis Ortega';
const MOWING_MINUTES = 25;
const HENDRICKS = { name: 'Hendricks residence', street: '12 Birchwood Drive' };
const MARSH = { name: 'Marsh rental', street: '77 Cooper Hill Road' };
const OKAFOR = { name: 'Okafor residence', street: '58 Juniper Lane' };
const YARDS = [HENDRICKS, MARSH, OKAFOR];

async function addYard(phone: Phone, { name, street }: typeof OKAFOR): Promise<void> {
  await phone.tap(phone.t('yards.newYard'));
  await phone.fill('Yard name', name);
  await phone.fill('Address', `${street}, Manchester, CT 06040`);
  await phone.getField('Address').blur();
  await expect(phone.screen.getByTestId('map-pin')).toBeVisible();
  await tapMap(phone);
  await phone.tap('Save yard');
  await expect(phone.getRow(name)).toBeVisible();
}

test('a new company plans a route, proves a job and reviews the proof', async ({ openPhone }) => {
  const mowerEmail = createEmail('luis');
  const adminPhone = await openPhone();
  const mowerPhone = await openPhone();

  await test.step('the owner signs up and adds three yards', async () => {
    await signUp(adminPhone);
    await adminPhone.openTab('Yards');
    for (const yard of YARDS) {
      await addYard(adminPhone, yard);
    }
  });

  await test.step('the owner invites a mower', async () => {
    await adminPhone.openTab('Team');
    await adminPhone.tap('Invite a mower');
    await adminPhone.fill('E-mail', mowerEmail);
    await adminPhone.tap('Send invite');
    await adminPhone.tap('Done');
  });

  await test.step('the mower accepts from the mail', async () => {
    await mowerPhone.launch(await waitForMailLink(mowerEmail, '/invite/'));
    await expect(mowerPhone.getField('E-mail')).toHaveValue(mowerEmail);
    await mowerPhone.fill('Your name', MOWER_NAME);
    await mowerPhone.fill('Password', PASSWORD);
    await mowerPhone.tap('Join the crew');
    await expect(mowerPhone.getText('No jobs assigned today')).toBeVisible();
  });

  await test.step('the owner builds a route and drags the last stop first', async () => {
    await adminPhone.resume();
    await expect(adminPhone.getRow(MOWER_NAME)).toBeVisible();
    await adminPhone.openTab('Today');
    await startNewRoute(adminPhone, MOWER_NAME);
    await pickYards(adminPhone, YARDS);
    const handles = adminPhone.screen.getByTestId('drag-handle');
    await adminPhone.drag(handles.nth(2), handles.nth(0));
    await expect(adminPhone.getRow(`1 ${OKAFOR.name}`)).toBeVisible();
    await adminPhone.tap('Save and notify Luis');
  });

  await test.step('the mower gets the route and proves its first job', async () => {
    await expect(mowerPhone.screen.getByTestId('stop-row')).toContainText(
      [OKAFOR, HENDRICKS, MARSH].map(yard => yard.street),
    );
    await mowerPhone.tap('Open job');
    await startOpenJob(mowerPhone);
    await mowerPhone.advanceClock(MOWING_MINUTES);
    await completeOpenJob(mowerPhone);
  });

  await test.step('the owner sees both photos and both GPS points', async () => {
    await expect(async () => {
      await adminPhone.resume();
      await expect(adminPhone.getRow(MOWER_NAME)).toContainText('1/3', { timeout: 3000 });
    }).toPass();
    await openRoute(adminPhone, MOWER_NAME);
    await adminPhone.getRow(`1 ${OKAFOR.name}`).click();

    const photos = adminPhone.getByRole('slider', 'Compare before and after').locator('img');
    await expect(photos).toHaveCount(2);
    for (const photo of await photos.all()) {
      await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
    }
    await expect(adminPhone.getByRole('img', 'Start position')).toBeVisible();
    await expect(adminPhone.getByRole('img', 'Finish position')).toBeVisible();
    await expect(adminPhone.getText('9 m')).toHaveCount(2);
  });
});
