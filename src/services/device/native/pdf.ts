import { generatePDF } from 'react-native-html-to-pdf';

import { colors } from '@theme/colors';

import type { PdfService } from '../types';
import { importFile } from './files';
import { waitWithTimeout } from './timeout';

// iOS has no failure callback, so its promise may never settle.
const PDF_TIMEOUT_MS = 60_000;
const LETTER_PAGE_PT = { width: 612, height: 792 };
// iOS takes the margin from this option, and Android from the document's `@page` rule.
const PAGE_MARGIN_PT = 36;

export const pdf: PdfService = {
  async createPdf({ html, destination }) {
    const conversion = generatePDF({
      html,
      ...LETTER_PAGE_PT,
      padding: PAGE_MARGIN_PT,
      bgColor: colors.card,
      shouldPrintBackgrounds: true,
    });
    const { filePath } = await waitWithTimeout(conversion, PDF_TIMEOUT_MS);
    await importFile(filePath, destination);
  },
};
