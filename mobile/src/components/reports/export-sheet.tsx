import { type ErrorCode, getErrorCode, type Report } from '@deckroam/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { EXPORT_LIMITS, type ExportKind, exportReport } from '@/lib/reports/export-report';
import { countEmails, formatTotal } from '@/lib/reports/figures';
import { describeFilter } from '@/lib/reports/report-selection';
import type { LoadedReport } from '@/lib/reports/report-store';

interface ExportChoice {
  kind: ExportKind;
  icon: IconName;
  title: string;
  description: string;
  /** The records to read from the server. The summary needs none. */
  recordCount?: number;
}

function listChoices({ totals }: Report): ExportChoice[] {
  const emailCount = countEmails(totals.emails);
  return [
    {
      kind: 'summary',
      icon: 'bar-chart-2',
      title: 'Summary',
      description: 'Every figure in this report',
    },
    {
      kind: 'meetings',
      icon: 'users',
      title: 'Meetings and answers',
      description: `One row for each meeting (${formatTotal(totals.sessionCount)})`,
      recordCount: totals.sessionCount,
    },
    {
      kind: 'emails',
      icon: 'mail',
      title: 'Emails',
      description: `One row for each email (${formatTotal(emailCount)})`,
      recordCount: emailCount,
    },
  ];
}

function getDisabledReason({ recordCount }: ExportChoice, isConnected: boolean): string | null {
  if (recordCount === undefined) return null;
  if (recordCount === 0) return 'There are none in this report';
  if (recordCount > EXPORT_LIMITS.rowCount) {
    return `A file holds up to ${formatTotal(EXPORT_LIMITS.rowCount)} rows. Choose fewer days or add a filter.`;
  }
  return isConnected ? null : 'Needs a connection';
}

interface RunningExportProps {
  choice: ExportChoice;
  loadedReport: LoadedReport;
  onShared: () => void;
  onFailure: (errorCode: ErrorCode) => void;
}

/** Starts the export on mount, and cancels it on unmount. */
function RunningExport({ choice, loadedReport, onShared, onFailure }: RunningExportProps) {
  const { context } = useWorkspace();
  const [rowCount, setRowCount] = useState(0);
  const startExport = useEffectEvent((signal: AbortSignal) => {
    exportReport(context, choice.kind, loadedReport, { signal, onProgress: setRowCount }).then(
      () => !signal.aborted && onShared(),
      (error: unknown) => !signal.aborted && onFailure(getErrorCode(error)),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    startExport(controller.signal);
    return () => controller.abort();
  }, []);

  const totalCount = Math.max(choice.recordCount ?? 0, rowCount);
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={choice.icon} />}
        title={choice.title}
        subtitle={
          rowCount < totalCount
            ? `Preparing ${formatTotal(rowCount)} of ${formatTotal(totalCount)} rows`
            : 'Opening the share sheet'
        }
        progress={totalCount === 0 ? 1 : rowCount / totalCount}
      />
    </RowGroup>
  );
}

export function ExportSheet({
  loadedReport,
  isVisible,
  onClose,
}: ModalProps & { loadedReport: LoadedReport }) {
  const isConnected = useIsConnected();
  const [runningChoice, setRunningChoice] = useState<ExportChoice | null>(null);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function setExportState(choice: ExportChoice | null, failureCode: ErrorCode | null = null) {
    setRunningChoice(choice);
    setErrorCode(failureCode);
  }

  function closeSheet() {
    setExportState(null);
    onClose();
  }

  function renderChoice(choice: ExportChoice) {
    const disabledReason = getDisabledReason(choice, isConnected);
    return (
      <Row
        key={choice.kind}
        leading={<IconTile icon={choice.icon} tone={disabledReason ? 'neutral' : 'accent'} />}
        title={choice.title}
        titleColor={disabledReason ? 'textMuted' : 'text'}
        subtitle={disabledReason ?? choice.description}
        hasChevron={!disabledReason}
        onPress={disabledReason ? undefined : () => setExportState(choice)}
      />
    );
  }

  return (
    <Sheet title="Export CSV" isVisible={isVisible} onClose={closeSheet}>
      <AppText variant="label" color="textMuted">
        {describeFilter(loadedReport.selection, loadedReport.filter)}
      </AppText>
      <ErrorNotice errorCode={errorCode} />
      {runningChoice ? (
        <>
          <RunningExport
            choice={runningChoice}
            loadedReport={loadedReport}
            onShared={closeSheet}
            onFailure={(failureCode) => setExportState(null, failureCode)}
          />
          <Button variant="secondary" label="Cancel" onPress={() => setExportState(null)} />
        </>
      ) : (
        <RowGroup>{listChoices(loadedReport.report).map(renderChoice)}</RowGroup>
      )}
    </Sheet>
  );
}
