import type { FilePath, PickedDocument } from '@services/device/types';
import type { Schemas } from '@typings/api';
import type { ColumnMapping, ImportPreview } from '@utils/yardImport';

import { ApiError } from './apiError';
import type { HttpClient } from './httpClient';

export type PreviewRequest = {
  document: PickedDocument;
  mapping?: ColumnMapping;
  sheetName?: string | null;
};

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// 5,000 yards are over a megabyte of JSON.
const IMPORT_TIMEOUT_MS = 120_000;

export async function previewImport(
  http: HttpClient,
  { document, mapping, sheetName }: PreviewRequest,
): Promise<ImportPreview> {
  if (document.sizeBytes === 0) {
    throw new ApiError('import_file_empty');
  }
  if (document.sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('import_file_too_large');
  }
  return http.upload<ImportPreview>('/yards/import/preview', {
    // The server tells formats by content, and the user's file name may not be a valid header value.
    file: { path: document.path, fileName: 'yards', mimeType: 'application/octet-stream' },
    fields: {
      ...(mapping && { mapping: JSON.stringify(mapping) }),
      ...(sheetName && { sheetName }),
    },
  });
}

export async function importYards(
  { api }: HttpClient,
  yards: Schemas['ImportedYard'][],
): Promise<Schemas['ImportResult']> {
  const options = { timeout: IMPORT_TIMEOUT_MS };
  return (await api.post<Schemas['ImportResult']>('/yards/import', { yards }, options)).data;
}

export function downloadYardExport(http: HttpClient, destination: FilePath): Promise<void> {
  return http.download('/yards/export', destination);
}
