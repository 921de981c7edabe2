import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@hooks/useApi';
import { fetchReport, type Report, type ReportFilter } from '@services/report.service';

function mergePages({ pages }: InfiniteData<Report>): Report {
  return pages.reduce((report, page) => ({ ...page, items: [...report.items, ...page.items] }));
}

/** Reloads when the tab regains focus, and when a queued job write reaches the server. */
export function useReport(filter: ReportFilter): UseInfiniteQueryResult<Report> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['jobs', 'report', filter],
    queryFn: ({ pageParam }) => fetchReport(api, filter, { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    enabled: useIsFocused(),
  });
}
