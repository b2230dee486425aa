import { AppError, type RecordCursor } from '@deckroam/domain';

import { throwIfCancelled } from '@/lib/async/run-transfer';
import { assertFreeSpace } from '@/lib/downloads/free-space';
import type { UserContext } from '@/lib/user-context';

import { type CsvRow, formatCsv } from './csv';
import { createEmailRows, createSessionRows, listAnswerKeys } from './record-rows';
import type { LoadedReport } from './report-store';
import { createSummaryRows } from './summary-rows';

/** An export is built in memory, because its header needs the answer keys of every row. */
export const EXPORT_LIMITS = {
  rowCount: 20_000,
  answerKeyCount: 200,
  characterCount: 30_000_000,
} as const;

export type ExportKind = 'summary' | 'meetings' | 'emails';

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (rowCount: number) => void;
}

interface RecordPage<Item> {
  records: Item[];
  nextCursor: RecordCursor | null;
}

function assertWithinLimit(name: keyof typeof EXPORT_LIMITS, count: number): void {
  if (count <= EXPORT_LIMITS[name]) return;
  throw new AppError('export-too-large', `${name} ${count} exceeds ${EXPORT_LIMITS[name]}`);
}

async function readAllPages<Item>(
  readPage: (cursor: RecordCursor | null) => Promise<RecordPage<Item>>,
  { signal, onProgress }: ExportOptions,
): Promise<Item[]> {
  const records: Item[] = [];
  let characterCount = 0;
  let cursor: RecordCursor | null = null;
  do {
    const page: RecordPage<Item> = await readPage(cursor);
    throwIfCancelled(signal);
    records.push(...page.records);
    characterCount += JSON.stringify(page.records).length;
    assertWithinLimit('rowCount', records.length);
    assertWithinLimit('characterCount', characterCount);
    onProgress(records.length);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}

async function readRows(
  { backend }: UserContext,
  kind: ExportKind,
  loadedReport: LoadedReport,
  options: ExportOptions,
): Promise<CsvRow[]> {
  const { filter, report } = loadedReport;
  switch (kind) {
    case 'summary':
      return createSummaryRows(loadedReport);
    case 'meetings': {
      const sessions = await readAllPages(async (cursor) => {
        const page = await backend.call('listReportSessions', { filter, cursor });
        return { records: page.sessions, nextCursor: page.nextCursor };
      }, options);
      assertWithinLimit('answerKeyCount', listAnswerKeys(sessions).length);
      return createSessionRows(sessions, report.timeZone);
    }
    case 'emails': {
      const emails = await readAllPages(async (cursor) => {
        const page = await backend.call('listReportEmails', { filter, cursor });
        return { records: page.emails, nextCursor: page.nextCursor };
      }, options);
      return createEmailRows(emails, report.timeZone);
    }
  }
}

export function deleteExports({ services, getPath }: UserContext): Promise<void> {
  return services.files.delete(getPath('exports'));
}

/**
 * Writes a CSV file and opens the share sheet. The file stays until the next export or launch,
 * because the receiving app can read it after the sheet has closed.
 */
export async function exportReport(
  context: UserContext,
  kind: ExportKind,
  loadedReport: LoadedReport,
  options: ExportOptions,
): Promise<void> {
  const { files, shareSheet } = context.services;
  const { fromDay, toDay } = loadedReport.filter;
  const name = `deckroam-${kind}-${fromDay}-to-${toDay}.csv`;
  const path = context.getPath(`exports/${name}`);

  const text = formatCsv(await readRows(context, kind, loadedReport, options));
  await deleteExports(context);
  await assertFreeSpace(files, text.length);
  await files.writeText(path, text);
  throwIfCancelled(options.signal);
  await shareSheet.shareCsvFile({ uri: files.getUri(path), name });
}
