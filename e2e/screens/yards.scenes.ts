import type { Locator } from '@playwright/test';

import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pickCsv, tapMap, UNCONFIRMED_YARD } from '../support/yardSteps';

const LONG_YARD = {
  name: 'The Greater Manchester Homeowners Association, north entrance and retention pond',
  address: '12845 Old Buckingham Mountain Turnpike Extension, Building 14, Manchester, CT 06040',
  clientName: 'Wolfeschlegel, Steinhausen and Bergerdorff Property Management',
  gateCode: '#0417 then *2200',
  notes: 'Latch the side gate, because the dog gets out. Cut the back at 3.5 inches. '.repeat(3),
};

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test('yard list and detail', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('dana'));
  const { t } = phone;
  await phone.openTab(t('common.tabs.yards'));
  await expect(phone.getField(t('yards.search'))).toBeVisible();
  await capture(phone, 'list');

  await phone.tap(t('common.more'));
  await capture(phone, 'list-menu');
  await phone.tap(t('common.close'));

  await phone.getByRole('radio', t('yards.filter.needsPinCheck')).click();
  await capture(phone, 'list-pins');
  await phone.getByRole('radio', t('yards.filter.active')).click();
  await phone.fill(t('yards.search'), 'zzz');
  await expect(phone.getText(t('yards.noMatches.title'))).toBeVisible();
  await capture(phone, 'list-no-matches');

  await phone.fill(t('yards.search'), 'okafor');
  await phone.getRow('Okafor').click();
  await expect(phone.getText('4471')).toBeVisible();
  await capture(phone, 'detail');
  await scrollToTop(phone.getText(t('yards.history.heading')));
  await expect(phone.getRow('Luis · ').first()).toBeVisible();
  await capture(phone, 'detail-history');
  await phone.tap(t('yards.archive.archive'));
  await capture(phone, 'detail-archive-refused');
});

test('yard list without data', async ({ company, openPhone, capture }) => {
  for (const [name, status] of [
    ['loading', 'hang'],
    ['error', 500],
    ['empty', null],
  ] as const) {
    const phone = await openPhone(company.admin, {
      beforeLaunch: async newPhone => {
        if (status) {
          await newPhone.interceptApi(/\/yards/, status);
        }
      },
    });
    const { t } = phone;
    await phone.openTab(t('common.tabs.yards'));
    const expected = {
      loading: phone.getByRole('progressbar', t('common.loading')),
      error: phone.getText(t('common.loadFailed')),
      empty: phone.getText(t('yards.empty.title')),
    };
    await expect(expected[name].last()).toBeVisible();
    await capture(phone, `list-${name}`);
  }
});

test('long text, archived and offline', async ({ company, openPhone, capture }) => {
  const yard = await company.addYard({ ...UNCONFIRMED_YARD, ...LONG_YARD });
  const archivedYard = await company.addYard({ archived: true });
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.navigate('YardDetail', { yardId: archivedYard.id });
  await expect(phone.getText(t('yards.history.emptyTitle'))).toBeVisible();
  await capture(phone, 'detail-archived');
  await phone.tap(t('common.back'));

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.openTab(t('common.tabs.yards'));
  await expect(phone.getRow(yard.name)).toBeVisible();
  await capture(phone, 'list-long-offline');
  await phone.getRow(yard.name).click();
  await capture(phone, 'detail-long-offline');
  await scrollToTop(phone.getText(t('yards.history.heading')));
  await capture(phone, 'detail-history-offline');
});

test('yard form', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.navigate('YardForm');
  await capture(phone, 'form-empty');
  await phone.tap(t('yards.form.save'));
  await expect(phone.getText(t('yards.form.nameRequired'))).toBeVisible();
  await capture(phone, 'form-errors');

  await phone.fill(t('yards.field.name'), 'Hendricks residence');
  await phone.fill(t('yards.field.address'), UNCONFIRMED_YARD.address);
  await expect(phone.getText(t('yards.pin.source.postal_code'))).toBeVisible();
  await capture(phone, 'form-approximate');
  await tapMap(phone);
  await capture(phone, 'form-confirmed');

  await phone.getByRole('radio', t('yards.schedule.everyWeeks', { count: 2 })).click();
  await phone.getRow(t('yards.schedule.mower')).click();
  await phone.getRow(company.admin.name).click();
  await scrollToTop(phone.getText(t('yards.schedule.heading')));
  await capture(phone, 'form-schedule');
  await phone.tap(t('common.back'));
  await capture(phone, 'form-discard');
});

test('yard form offline and without a map', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, { hasMap: false, isAirplaneMode: true });
  const { t } = phone;
  await phone.navigate('YardForm');
  await phone.fill(t('yards.field.address'), UNCONFIRMED_YARD.address);
  await phone.fill(t('yards.pin.paste'), 'https://maps.app.goo.gl/x1Y2');
  await expect(phone.getText(t('yards.pin.missing.failed.title'))).toBeVisible();
  await capture(phone, 'form-offline-no-map');
});

test('pin check', async ({ company, openPhone, capture }) => {
  await company.addYards(2, () => UNCONFIRMED_YARD);
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.navigate('PinCheck');
  await expect(phone.getText(t('yards.pin.source.postal_code'))).toBeVisible();
  await capture(phone, 'pin-check');
  await phone.tap(t('yards.pin.confirm'));
  await capture(phone, 'pin-check-unmoved');
  await phone.tap(t('yards.pin.confirmation.confirm'));
  await expect(
    phone.getText(t('yards.pinCheck.progress', { number: 2, totalCount: 2 })),
  ).toBeVisible();
  await phone.tap(t('yards.pinCheck.skip'));
  await capture(phone, 'pin-check-skipped');

  await phone.tap(t('yards.pinCheck.skipped.restart'));
  await tapMap(phone);
  await phone.tap(t('yards.pin.confirm'));
  await expect(phone.getText(t('yards.pinCheck.complete.title'))).toBeVisible();
  await capture(phone, 'pin-check-complete');
});

test('import', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.navigate('YardImport');
  await capture(phone, 'import');
  await pickCsv(phone, t('yards.import.choose'), ['Name,Address', '"Ruiz,8 Alder Road']);
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture(phone, 'import-unreadable');
  await pickCsv(phone, t('yards.import.chooseAnother'), ['Who,Where', 'Ruiz,8 Alder Road']);
  await expect(phone.getText(t('yards.import.noAddress.title'))).toBeVisible();
  await capture(phone, 'import-no-address');

  await pickCsv(phone, 'clients.csv', [
    'Customer,Phone,Street,City,State,Zip,Gate code',
    'Ana Ruiz,555-0142,8 Alder Road,Avon,CT,6001,0093',
    'Fern Lane Dental,555-0177,21 Fern Lane,Avon,CT,6001,',
    'A. Ruiz,555-0142,8 ALDER RD,Avon,CT,6001,',
    'Tom Beck,555-0119,,,,,',
  ]);
  const saveButton = phone.getButton(t('yards.import.save', { count: 2 }));
  await expect(saveButton).toBeVisible();
  await capture(phone, 'import-preview');
  await phone.getRow(t('yards.import.mapping.title')).click();
  await capture(phone, 'import-mapping');
  await phone.getRow('Phone').click();
  await capture(phone, 'import-mapping-field');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.close'));
  await saveButton.click();
  await expect(phone.getText(t('yards.import.success.title', { count: 2 }))).toBeVisible();
  await capture(phone, 'import-done');
});

test('import while waiting and offline', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, { isAirplaneMode: true });
  const { t } = phone;
  await phone.navigate('YardImport');
  await capture(phone, 'import-offline');
  await phone.updateSettings({ isAirplaneMode: false });
  await phone.interceptApi(/\/import/, 'hang');
  await pickCsv(phone, t('yards.import.choose'), ['Address', '8 Alder Road']);
  await expect(phone.getText(t('yards.import.reading'))).toBeVisible();
  await capture(phone, 'import-loading');
});
