import { screen, waitFor } from '@testing-library/react-native';

import en from '@locales/en.json';
import { MAX_PDF_JOB_COUNT } from '@services/reportExport/exportPdf';

import { createErrorResponse } from '../../../dev/fakes/fakeApi';
import { createTestApp } from '../../support/createTestApp';
import { openTab, pressButton } from '../../support/formActions';

async function openReports(jobCount = 1) {
  const app = createTestApp();
  const totals = {
    jobCount,
    completedCount: 0,
    skippedCount: 0,
    flaggedCount: 0,
    averageMinutes: null,
  };
  app.api.on('GET /reports', () => ({ totals, days: [], items: [], nextCursor: null }));
  await app.launch(app.accounts.addUser({ role: 'admin' }));
  await openTab('Reports');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled());
  return app;
}

test('a PDF of too many jobs is refused with an alternative', async () => {
  await openReports(MAX_PDF_JOB_COUNT + 1);

  await pressButton('Export PDF');

  expect(
    await screen.findByText(/up to 3,000 jobs. Pick fewer days, or export the CSV/),
  ).toBeOnTheScreen();
});

test('a failed download shows an error and shares nothing', async () => {
  const app = await openReports();
  app.api.on('GET /reports/csv', () => createErrorResponse(503, 'service_unavailable'));

  await pressButton('Export CSV');

  await screen.findByText(en.errors.service_unavailable);
  expect(app.device.output.get().sharedFiles).toEqual([]);
});

test("a captive portal's page is not shared as the CSV", async () => {
  const app = await openReports();
  const createPortalPage = () => new Response('<html>Sign in to Wi-Fi</html>');
  app.api.on('GET /reports', createPortalPage);
  app.api.on('GET /reports/csv', createPortalPage);

  await pressButton('Export CSV');

  await screen.findByText(en.errors.no_connection);
  expect(app.device.output.get().sharedFiles).toEqual([]);
});
