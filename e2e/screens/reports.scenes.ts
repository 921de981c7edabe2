import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('report and filters', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('dana'));
  const { t } = phone;
  await phone.openTab(t('common.tabs.reports'));
  await expect(phone.getText(t('reports.chart.day'))).toBeVisible();
  await capture(phone, 'week');

  await phone.tap(t('reports.periods.last7Days'));
  await capture(phone, 'periods');
  await phone.getRow(t('reports.periods.last30Days')).click();
  await expect(phone.getText(t('reports.chart.day'))).toBeVisible();
  await capture(phone, 'month');

  await phone.tap(t('reports.filters.yard'));
  await capture(phone, 'yards');
  await phone.tap(t('common.close'));

  await phone.tap(t('reports.filters.mower'));
  await phone.getRow('Luis').click();
  await expect(phone.getText(t('reports.chart.day'))).toBeVisible();
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, 600);
  await capture(phone, 'rows');

  await phone.interceptApi(/\/photos/, 'hang');
  await phone.tap(t('reports.export.pdf'));
  await capture(phone, 'exporting');
});

test('empty and custom range', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.openTab(t('common.tabs.reports'));
  await expect(phone.getText(t('reports.emptyTitle'))).toBeVisible();
  await capture(phone, 'empty');

  await phone.tap(t('reports.periods.last7Days'));
  await phone.getRow(t('reports.periods.custom')).click();
  await phone.getRow(t('reports.range.to')).click();
  await phone.pickDate('2020-06-01');
  await phone.tap(t('reports.range.apply'));
  await expect(phone.getText(t('reports.range.reversed'))).toBeVisible();
  await capture(phone, 'custom-range-invalid');
});

test('report loading', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  await phone.interceptApi(/\/reports/, 'hang');
  await phone.openTab(phone.t('common.tabs.reports'));
  await capture(phone, 'loading');
});

test('report offline', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, { isAirplaneMode: true });
  await phone.openTab(phone.t('common.tabs.reports'));
  await expect(phone.getButton(phone.t('common.retry'))).toBeVisible();
  await capture(phone, 'offline');
});
