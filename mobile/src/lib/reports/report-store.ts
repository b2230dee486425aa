import {
  canManageContent,
  createDayFormatter,
  type Report,
  type ReportFilter,
} from '@deckroam/domain';
import { hashKey, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { findSupportedTimeZone, getDeviceTimeZone } from '@/lib/admin/time-zones';
import { logFailure } from '@/lib/async/log-failure';
import { type QueryCache, UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';
import { createFileTextStorage } from '@/lib/storage/file-text-storage';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

import { deleteExports } from './export-report';
import { createFilter, DEFAULT_SELECTION, type ReportSelection } from './report-selection';

export const REPORTS_QUERY_KEY = [UNPERSISTED_QUERY_SCOPE, 'reports'];
const QUERY_TIMES = { staleTime: 60_000, gcTime: 5 * 60_000 };

/** A trigger adds a Session to the aggregates shortly after its upload. */
export const AGGREGATION_DELAY_MS = 5_000;

/** Whose figures a report holds. */
type ReportScope = 'own' | 'organisation';

export interface LoadedReport {
  scope: ReportScope;
  selection: ReportSelection;
  /** `selection` as it was resolved at `loadedAt`. */
  filter: ReportFilter;
  report: Report;
  loadedAt: number;
}

interface ReportView {
  scope: ReportScope;
  selection: ReportSelection;
}

/** The chosen filters and their reports. Only the report that was shown last is stored. */
export class ReportStore {
  readonly view;
  readonly lastReport: StoredValue<LoadedReport | null>;
  private aggregationTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: UserContext,
    private readonly queryCache: QueryCache,
  ) {
    this.view = createStore<ReportView>(() => this.createDefaultView());
    this.lastReport = new StoredValue<LoadedReport | null>(
      createFileTextStorage(context.services),
      context.getPath('last-report'),
      null,
    );
    context.profile.subscribe(() => {
      if (this.getScope() !== this.view.getState().scope) this.clear().catch(logFailure);
    });
    context.signal.addEventListener('abort', () => clearTimeout(this.aggregationTimer));
  }

  async load(): Promise<void> {
    await Promise.all([this.lastReport.load(), deleteExports(this.context)]);
    const lastReport = this.lastReport.get();
    if (lastReport?.scope === this.getScope()) this.select(lastReport.selection);
    else if (lastReport) await this.clear();
  }

  async clear(): Promise<void> {
    const saving = this.lastReport.set(null);
    this.queryCache.client.removeQueries({ queryKey: REPORTS_QUERY_KEY });
    this.view.setState(this.createDefaultView());
    await Promise.all([saving, deleteExports(this.context)]);
  }

  select(change: Partial<ReportSelection>): void {
    this.view.setState(({ selection }) => ({ selection: { ...selection, ...change } }));
  }

  /** Ignores a report that was loaded for an earlier role. */
  async saveLastReport(loadedReport: LoadedReport): Promise<void> {
    if (loadedReport.scope !== this.getScope() || loadedReport === this.lastReport.get()) return;
    await this.lastReport.set(loadedReport);
  }

  /** Marks the reports as stale, and again when the server should have counted the Session. */
  invalidateReports(): void {
    const { client } = this.queryCache;
    void client.invalidateQueries({ queryKey: REPORTS_QUERY_KEY, refetchType: 'none' });
    clearTimeout(this.aggregationTimer);
    if (this.context.signal.aborted) return;
    this.aggregationTimer = setTimeout(
      () => void client.invalidateQueries({ queryKey: REPORTS_QUERY_KEY }),
      AGGREGATION_DELAY_MS,
    );
  }

  /** Returns the current day in the organisation's time zone, or else in the phone's. */
  getToday(): string {
    const { timeZone } = this.context.profile.getState().organisation;
    const formatDay = createDayFormatter(findSupportedTimeZone(timeZone) ?? getDeviceTimeZone());
    return formatDay(this.context.services.clock.getTime());
  }

  createReportOptions({ scope, selection }: ReportView) {
    const { backend, services } = this.context;
    const getStoredReport = () => {
      const stored = this.lastReport.get();
      const isMatch =
        stored?.scope === scope && hashKey([stored.selection]) === hashKey([selection]);
      return isMatch ? stored : undefined;
    };
    return queryOptions({
      ...QUERY_TIMES,
      queryKey: [...REPORTS_QUERY_KEY, scope, selection],
      queryFn: async (): Promise<LoadedReport> => {
        const filter = createFilter(selection, this.getToday());
        const report = await backend.call('getReport', { filter });
        return { scope, selection, filter, report, loadedAt: services.clock.getTime() };
      },
      initialData: getStoredReport,
      // A stored report can lack meetings that synced since, however recent it is.
      initialDataUpdatedAt: 0,
    });
  }

  createAnswerOptions({ scope, filter }: LoadedReport, key: string) {
    return infiniteQueryOptions({
      ...QUERY_TIMES,
      queryKey: [...REPORTS_QUERY_KEY, scope, filter, key],
      queryFn: ({ pageParam }) =>
        this.context.backend.call('listAnswerValues', { filter, key, cursor: pageParam }),
      initialPageParam: null as number | null,
      getNextPageParam: (page) => page.nextCursor,
    });
  }

  private getScope(): ReportScope {
    return canManageContent(this.context.profile.getState().user) ? 'organisation' : 'own';
  }

  private createDefaultView(): ReportView {
    return { scope: this.getScope(), selection: DEFAULT_SELECTION };
  }
}
