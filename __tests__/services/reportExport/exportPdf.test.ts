import { createI18n } from '@locales/i18n';
import { ApiError } from '@services/apiError';
import { exportPdf, ROWS_PER_FILE } from '@services/reportExport/exportPdf';
import { createFormatters } from '@utils/format';

import { createMemoryDisk } from '../../../dev/fakes/disk';
import { createFakeFiles } from '../../../dev/fakes/files';

const { t } = createI18n('en');
const formatters = createFormatters({ language: 'en', timeZone: 'America/Chicago', t });
const TOTALS = { completedCount: 204, skippedCount: 9, flaggedCount: 4, averageMinutes: 24.6 };

const buildRow = (index, overrides = {}) => ({
  date: '2027-06-08',
  yardName: `Yard ${index}`,
  address: '58 Juniper Lane',
  mowerName: 'Luis Ortega',
  status: 'completed',
  startedAt: '2027-06-08T14:00:00Z',
  completedAt: '2027-06-08T14:30:00Z',
  minutes: 30,
  beforePhotoId: `before${index}`,
  afterPhotoId: `after${index}`,
  ...overrides,
});

const buildRows = count => Array.from({ length: count }, (_, index) => buildRow(index));

/** Exports `rows`, which the fake server pages newest first, and returns each file's HTML by path. */
async function exportRows(rows, { downloadError, ...options } = {}) {
  const files = createFakeFiles(createMemoryDisk());
  const documents = {};
  const newestFirst = [...rows].reverse();
  const http = {
    api: {
      async get(_path, { params: { cursor, limit } }) {
        const end = Number(cursor) + limit;
        const nextCursor = end < rows.length ? String(end) : null;
        return {
          data: { totals: TOTALS, items: newestFirst.slice(Number(cursor), end), nextCursor },
        };
      },
    },
    download: (_path, destination) =>
      downloadError ? Promise.reject(downloadError) : files.writeText(destination, 'jpeg'),
  };
  await exportPdf({
    http,
    files,
    t,
    formatters,
    pdf: {
      createPdf: async ({ html, destination }) => {
        documents[destination] = html;
      },
    },
    filter: { from: '2027-06-01', to: '2027-06-30' },
    heading: { companyName: 'Maple Ridge', description: 'June', timeZone: 'America/Chicago' },
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  return documents;
}

async function exportHtml(rows, options) {
  return Object.values(await exportRows(rows, options)).join('');
}

it('puts each of 1,000 jobs in the files once, oldest first', async () => {
  const rows = buildRows(1000);

  expect((await exportHtml(rows)).match(/Yard \d+/g)).toEqual(rows.map(row => row.yardName));
});

it.each([
  [ROWS_PER_FILE, ['.pdf']],
  [ROWS_PER_FILE + 1, ['-1-of-2.pdf', '-2-of-2.pdf']],
])('writes %s jobs to the files %j', async (rowCount, suffixes) => {
  expect(Object.keys(await exportRows(buildRows(rowCount)))).toEqual(
    suffixes.map(suffix => `cache/exports/mowing-report-2027-06-01-to-2027-06-30${suffix}`),
  );
});

it('says "No jobs in range" for an empty range', async () => {
  expect(await exportHtml([])).toContain('No jobs in range');
});

it('embeds both thumbnails of a job', async () => {
  expect(
    (await exportHtml(buildRows(1))).match(/src="data:image\/jpeg;base64,anBlZw=="/g),
  ).toHaveLength(2);
});

it("shows times in the organization's zone", async () => {
  expect(await exportHtml(buildRows(1))).toMatch(/9:00\sAM – 9:30\sAM · 30 min/);
});

it("prints a Spanish skip preset in the reader's language", async () => {
  const skipReason = t('job.skip.presets.gateLocked', { lng: 'es' });

  expect(await exportHtml([buildRow(0, { skipReason })])).toContain(
    t('job.skip.presets.gateLocked'),
  );
});

it.each(['yardName', 'address', 'mowerName', 'skipReason'])('escapes %s', async field => {
  expect(await exportHtml([buildRow(0, { [field]: '<script>' })])).toContain('&#60;script&#62;');
});

it('shows a placeholder for a photo that the server cannot read', async () => {
  const downloadError = new ApiError('storage_unavailable');

  expect(await exportHtml(buildRows(1), { downloadError })).toContain('Photo unavailable');
});

it('fails when the connection drops, instead of omitting the remaining photos', async () => {
  const downloadError = new ApiError('no_connection');

  await expect(exportRows(buildRows(1), { downloadError })).rejects.toBe(downloadError);
});

it('reports progress up to the job count', async () => {
  const onProgress = jest.fn();

  await exportRows(buildRows(7), { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ finishedJobCount: 7, jobCount: 7 });
});

it('stops once it is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportRows(buildRows(7), options)).rejects.toThrow('aborted');
});
