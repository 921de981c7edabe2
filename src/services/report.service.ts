import type { AxiosInstance } from 'axios';

import type { FilePath } from '@services/device/types';
import type { DateRange, Schemas } from '@typings/api';

import type { HttpClient } from './httpClient';

export type Report = Schemas['Report'];
export type ReportRow = Schemas['ReportRow'];
export type ReportTotals = Schemas['ReportTotals'];
export type ReportFilter = DateRange & { mowerId: string | null; yardId: string | null };

export async function fetchReport(
  api: AxiosInstance,
  filter: ReportFilter,
  page: { cursor: string | null; limit?: number },
): Promise<Report> {
  const { data } = await api.get<Report>('/reports', { params: { ...filter, ...page } });
  return data;
}

export function downloadReportCsv(
  http: HttpClient,
  filter: ReportFilter,
  destination: FilePath,
): Promise<void> {
  const path = http.api.getUri({ baseURL: '', url: '/reports/csv', params: filter });
  return http.download(path, destination);
}
