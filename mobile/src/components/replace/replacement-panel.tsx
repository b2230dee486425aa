import { StyleSheet, View } from 'react-native';

import { ActionPanel } from '@/components/ui/action-panel';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ConverterMessage } from '@/components/upload/converter-message';
import { describeUpload } from '@/components/upload/describe-upload';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useSentFraction } from '@/hooks/use-library';
import { useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import type { PendingState } from '@/lib/library/library-item';
import { showErrorToast } from '@/store/show-error-toast';

import { useReplaceFile } from './use-replace-file';

interface ReplacementPanelProps {
  document: DocumentSummary;
  state: PendingState;
}

/** The progress or failure of a document's new file, for its owner. */
export function ReplacementPanel({ document, state }: ReplacementPanelProps) {
  const { uploads } = useWorkspace();
  const retry = useAction(() => uploads.retry(document.id).catch(showErrorToast));
  const cancel = useAction(() => uploads.cancel(document.id).catch(showErrorToast));
  const replaceFile = useReplaceFile(document);
  const description = describeUpload(state, useSentFraction(document.id));
  const { detail, summary, tone, icon, progress } = description;
  const isFailed = state.status === 'failed';

  return (
    <ActionPanel
      title={isFailed ? 'The file wasn’t replaced' : 'Replacing the file'}
      message={isFailed ? `${detail} Everyone still has the current file.` : (summary ?? detail)}
      tone={tone}
      icon={icon}
    >
      {progress !== undefined && (
        <ProgressBar label="Replacing the file" progress={progress} trackColor="elevated" />
      )}
      {!isFailed && (
        <AppText variant="caption">Everyone keeps the current file until this is ready.</AppText>
      )}
      {isFailed && <ConverterMessage message={state.converterMessage} />}
      <View style={styles.actions}>
        {isFailed && (
          <>
            <Button variant="plain" label="Retry" isLoading={retry.isPending} onPress={retry.run} />
            <Button variant="plain" label="Choose another file" onPress={replaceFile.run} />
          </>
        )}
        <Button
          variant="plain"
          label={isFailed ? 'Dismiss' : 'Cancel replacement'}
          onPress={cancel.run}
        />
      </View>
    </ActionPanel>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height of the buttons' touch targets.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
