import type { FilePath } from '@services/device/types';
import type { HttpClient } from '@services/httpClient';
import { downloadReportCsv, fetchReport, type ReportFilter } from '@services/report.service';

import { getReportPath } from './paths';

export async function exportCsv(http: HttpClient, filter: ReportFilter): Promise<FilePath> {
  // A download accepts any 2xx body, such as a captive portal's page, but a JSON request does not.
  await fetchReport(http.api, filter, { cursor: null, limit: 1 });
  const path = getReportPath(filter, '.csv');
  await downloadReportCsv(http, filter, path);
  return path;
}
