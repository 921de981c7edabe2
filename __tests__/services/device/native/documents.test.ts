import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { documentPicker } from '@services/device/native/documentPicker';
import { pdf } from '@services/device/native/pdf';
import { share } from '@services/device/native/share';

import { disk, putFile } from './blobUtilStub';

jest.mock('react-native-blob-util', () => require('./blobUtilStub').blobUtil);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

describe('picking a spreadsheet', () => {
  const sourceUri = 'content://downloads/7';

  beforeEach(() => {
    (pick as jest.Mock).mockResolvedValue([
      { uri: sourceUri, name: 'yards.csv', type: 'text/csv', size: null },
    ]);
  });

  test('returns a local copy with its real size', async () => {
    putFile('/app/Caches/1 2/spreadsheet', 'name,address');
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'success', sourceUri, localUri: 'file:///app/Caches/1%202/spreadsheet' },
      ]);
    expect(await documentPicker.pickSpreadsheet()).toEqual({
      path: 'cache/imports/spreadsheet',
      fileName: 'yards.csv',
      mimeType: 'text/csv',
      sizeBytes: 12,
    });
  });

  test('returns null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });

  test('rejects when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space' }]);
    await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('No space');
  });
});

describe('creating a PDF', () => {
  const request = { html: '<p>Report</p>', destination: 'cache/exports/june.pdf' } as const;

  afterEach(() => jest.useRealTimers());

  test('moves it to its destination', async () => {
    putFile('/app/tmp/1.pdf', 'pdf');
    jest.mocked(generatePDF).mockResolvedValue({ filePath: '/app/tmp/1.pdf' });
    await pdf.createPdf(request);
    expect([...disk.keys()]).toEqual(['/app/Caches/exports/june.pdf']);
  });

  test('rejects when the conversion never settles', async () => {
    jest.useFakeTimers();
    jest.mocked(generatePDF).mockReturnValue(new Promise(() => {}));
    const result = pdf.createPdf(request);
    jest.advanceTimersByTime(60_000);
    await expect(result).rejects.toThrow('Timed out');
  });
});

describe('sharing', () => {
  const request = { mimeType: 'application/pdf', title: 'Report' };
  const getOptions = () => jest.mocked(Share.open).mock.lastCall?.[0];

  test('one file sends its URI and type', async () => {
    await share.shareFiles({ ...request, paths: ['cache/a.pdf'] });
    expect(getOptions()).toMatchObject({
      url: 'file:///app/Caches/a.pdf',
      type: 'application/pdf',
    });
  });

  test('several files sends them together', async () => {
    await share.shareFiles({ ...request, paths: ['cache/a.pdf', 'cache/b.pdf'] });
    expect(getOptions()?.urls).toEqual(['file:///app/Caches/a.pdf', 'file:///app/Caches/b.pdf']);
  });

  test('does not treat dismissal as a failure', async () => {
    await share.shareText({ message: 'Hello', title: 'Invite' });
    expect(getOptions()?.failOnCancel).toBe(false);
  });
});
