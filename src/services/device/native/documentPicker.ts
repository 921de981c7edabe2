import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker, FilePath, PickedDocument } from '../types';
import { files, getPathFromUri, importFile } from './files';

const COPY_PATH: FilePath = 'cache/imports/spreadsheet';

function getSpreadsheetTypes(): string[] {
  const tsvType =
    Platform.OS === 'ios' ? 'public.tab-separated-values-text' : 'text/tab-separated-values';
  // Android's providers often label a CSV file as plain text or as an Excel file.
  return [types.csv, tsvType, types.xlsx, types.xls, types.plainText].flat();
}

async function pickAndCopy(): Promise<PickedDocument> {
  const [document] = await pick({ type: getSpreadsheetTypes() });
  // On Android `uri` is a `content://` address, which only a copy turns into a file.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'spreadsheet' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked document: ${copy.copyError}`);
  }
  await importFile(getPathFromUri(copy.localUri), COPY_PATH);

  return {
    path: COPY_PATH,
    fileName: document.name ?? 'spreadsheet',
    mimeType: document.type ?? 'application/octet-stream',
    sizeBytes: (await files.getSize(COPY_PATH)) ?? 0,
  };
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      return await pickAndCopy();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
