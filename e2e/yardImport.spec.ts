import { createEmail, PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { listYards, pickCsv } from './support/yardSteps';

test('a new owner signs up, imports 300 yards and builds a first route', async ({ openPhone }) => {
  const rows = Array.from(
    { length: 300 },
    (_, index) => `Client,${1001 + index},${index + 1} Alder Road,Avon,CT,6001`,
  );
  const phone = await openPhone(null);
  const { t } = phone;
  await phone.tap(t('auth.signIn.signUp'));
  await phone.fill('Company name', 'Alder Lawn Care');
  await phone.fill('Your name', 'Dana Whitfield');
  await phone.getField('E-mail').last().fill(createEmail('dana'));
  await phone.getField('Password').last().fill(PASSWORD);
  await phone.tap(t('auth.signUp.action'));

  await phone.openTab('Yards');
  await phone.tap('Import a spreadsheet');
  await pickCsv(phone, 'Choose a file', ['First Name,Last Name,Street,City,State,Zip', ...rows]);
  await phone.tap('Import 300 yards');
  await expect(phone.getText('300 yards imported')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.getRow('Client 1001')).toContainText('1 Alder Road, Avon');

  await phone.openTab('Today');
  await phone.getRow('Build a route').click();
  await phone.getRow('Dana Whitfield').click();
  await phone.getButton('Add yards').first().click();
  await phone.getRow('Client 1001').click();
  await phone.getRow('Client 1002').click();
  await phone.tap('Add 2 yards');
  await phone.tap('Save route');
  await expect(phone.getRow('Dana Whitfield')).toContainText('0/2');
});

test('the preview names each row that is left out', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.navigate('YardImport');

  await pickCsv(phone, 'Choose a file', ['Name,Address', 'A,1 Elm Street', 'B,1 ELM ST', 'C,']);

  await expect(phone.getText('Left out: same address as row 2.')).toBeVisible();
  await expect(phone.getText('Left out: it has no address.')).toBeVisible();
});

test('the admin corrects a mapping that was not recognized', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.navigate('YardImport');
  await pickCsv(phone, 'Choose a file', ['Client,Where', 'Ruiz,8 Alder Road']);

  await phone.getRow('Match columns').click();
  await phone.getRow('Where').click();
  await phone.getByRole('radio', 'Address').click();
  await phone.tap('Use these columns');
  await phone.tap('Import 1 yard');

  await expect
    .poll(() => listYards(company))
    .toMatchObject([{ name: 'Ruiz', address: '8 Alder Road' }]);
});

test('the export goes to the share sheet', async ({ company, openPhone }) => {
  const yard = await company.addYard();
  const phone = await openPhone(company.admin);
  await phone.openTab('Yards');

  await phone.tap('More options');
  await phone.getRow('Export as CSV').click();

  await expect
    .poll(async () => (await phone.getOutput()).sharedFiles)
    .toMatchObject([{ text: expect.stringContaining(yard.address) }]);
});
