import type { TFunction } from 'i18next';

import type { ReportRow, ReportTotals } from '@services/report.service';
import { capitalizeText, joinDetails, type Formatters } from '@utils/format';
import { html, type SafeHtml } from '@utils/html';
import { getDisplayStatus } from '@utils/jobStatus';
import { formatTotals, TOTAL_NAMES } from '@utils/reportTotals';
import { translateSkipReason } from '@utils/skipReasons';

import { PDF_STYLES } from './pdfStyles';

export type PdfHeading = {
  companyName: string;
  /** The period and filters. */
  description: string;
  timeZone: string;
};

export type PdfDocument = PdfHeading & {
  /** Of the whole report, in each of its files. */
  totals: ReportTotals;
  /** Oldest first. */
  rows: ReportRow[];
  /** `data:` URIs by photo id. A photo that failed to download has no entry. */
  thumbnails: Map<string, string>;
  partNumber: number;
  partCount: number;
  t: TFunction;
  formatters: Formatters;
};

function renderPhoto(
  kind: 'before' | 'after',
  row: ReportRow,
  { thumbnails, t }: PdfDocument,
): SafeHtml {
  const photoId = row[`${kind}PhotoId`];
  const uri = photoId && thumbnails.get(photoId);
  if (uri) {
    return html`<div class="photo">
      <img src="${uri}" alt="" /><span>${t(`common.photoKind.${kind}`)}</span>
    </div>`;
  }
  const isPhotoExpected = photoId !== null || row.status === 'completed';
  return html`<div class="photo">
    ${isPhotoExpected && html`<p>${t('reports.pdf.noPhoto')}</p>`}
  </div>`;
}

function describeVisit(row: ReportRow, { formatTime, formatMinutes }: Formatters): string {
  if (row.startedAt && row.completedAt) {
    return joinDetails(
      `${formatTime(row.startedAt)} – ${formatTime(row.completedAt)}`,
      formatMinutes(row.minutes),
    );
  }
  return row.startedAt ? formatTime(row.startedAt) : '';
}

function renderJob(row: ReportRow, document: PdfDocument): SafeHtml {
  const { t, formatters } = document;
  const status = getDisplayStatus(row);
  const skipReason = translateSkipReason(row.skipReason, t);
  return html`<div class="job">
    <div class="yard">
      <b>${row.yardName}</b>
      <p class="secondary">${row.address}</p>
      ${skipReason && html`<p>${t('reports.pdf.skipReason', { reason: skipReason })}</p>`}
    </div>
    <div class="visit">
      <p>${row.mowerName}</p>
      <p class="secondary">${describeVisit(row, formatters)}</p>
    </div>
    <div class="status"><span class="tag ${status}">${t(`common.jobStatus.${status}`)}</span></div>
    ${renderPhoto('before', row, document)} ${renderPhoto('after', row, document)}
  </div>`;
}

/** A date's heading shares a block with its first job, so no page ends on a heading. */
function renderJobs(document: PdfDocument): SafeHtml[] {
  const { rows, formatters } = document;
  return rows.map((row, index) => {
    const isFirstOfDate = row.date !== rows[index - 1]?.date;
    const heading =
      isFirstOfDate && html`<h2>${capitalizeText(formatters.formatDate(row.date, 'long'))}</h2>`;
    return html`<div class="unbreakable">${heading}${renderJob(row, document)}</div>`;
  });
}

export function renderPdfDocument(document: PdfDocument): string {
  const { companyName, description, timeZone, rows, partNumber, partCount, t } = document;
  const title = joinDetails(
    t('reports.pdf.title'),
    partCount > 1 && t('reports.pdf.part', { partNumber, partCount }),
  );
  const values = formatTotals(document.totals, document.formatters);
  const totals = TOTAL_NAMES.map(
    name =>
      html`<div>
        <b>${values[name]}</b><span class="secondary">${t(`reports.totals.${name}`)}</span>
      </div>`,
  );

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(companyName, title)}</title>
        ${PDF_STYLES}
      </head>
      <body>
        <header>
          <p class="label">${title}</p>
          <h1>${companyName}</h1>
          <p>${description}</p>
        </header>
        <div class="totals">${totals}</div>
        <div class="columns">
          <div class="yard">${t('reports.filters.yard')}</div>
          <div class="visit">${t('reports.pdf.visit')}</div>
          <div class="status">${t('reports.pdf.status')}</div>
          <div class="photo">${t('common.photoKind.before')}</div>
          <div class="photo">${t('common.photoKind.after')}</div>
        </div>
        ${rows.length > 0 ? renderJobs(document) : html`<p class="empty secondary">${t('reports.emptyTitle')}</p>`}
        <footer class="secondary">
          ${partCount > 1 && t('reports.pdf.totalsNote', { partCount })}
          ${t('reports.pdf.footer', { timeZone })}
        </footer>
      </body>
    </html>`.markup;
}
