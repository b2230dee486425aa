import { getUserMessage } from '@deckroam/domain';
import { useState } from 'react';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { RemoveDownloadDialog } from '@/components/content/remove-download-dialog';
import { navigateBack } from '@/components/navigation/navigate-back';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useInstalledVersions } from '@/hooks/use-download';
import { useWorkspace } from '@/hooks/use-workspace';
import { type InstalledVersion, sumDownloadSizes } from '@/lib/downloads/download-state';
import { formatFileSize, formatCount } from '@/lib/format';

import { RemoveAllDialog } from './remove-all-dialog';

const THUMBNAIL_WIDTH = 64;

export function DownloadsScreen() {
  const { downloads } = useWorkspace();
  const versions = [...useInstalledVersions()].sort(
    (first, second) => second.downloadSizeBytes - first.downloadSizeBytes,
  );
  const [foundCount, setFoundCount] = useState<number | null>(null);
  const [isRemovingAll, setIsRemovingAll] = useState(false);
  const check = useAction(async () => setFoundCount(await downloads.verifyFiles()));
  const damagedCount = versions.filter(({ isDamaged }) => isDamaged).length;
  const summary = `${formatCount(versions.length, 'item')} · ${formatFileSize(sumDownloadSizes(versions))}`;

  return (
    <StackScreen
      title="Downloads"
      subtitle={versions.length > 0 ? summary : undefined}
      trailing={
        versions.length > 0 && (
          <Button variant="plain" label="Remove all" onPress={() => setIsRemovingAll(true)} />
        )
      }
      onBack={navigateBack}
      primaryAction={
        versions.length > 0
          ? {
              label: 'Check and repair',
              icon: 'shield',
              isLoading: check.isPending,
              onPress: () => check.run(),
            }
          : undefined
      }
    >
      <ScreenList
        data={versions}
        keyExtractor={(version) => version.itemId}
        header={
          check.errorCode ? (
            <Notice tone="danger" message={getUserMessage(check.errorCode)} />
          ) : (
            !check.isPending && describeCheck(foundCount, damagedCount)
          )
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === versions.length - 1}>
            <DownloadRow version={item} />
          </RowGroupItem>
        )}
        empty={
          <EmptyState
            icon="download"
            title="Nothing downloaded"
            message="What is assigned to you downloads by itself, ready to open with no signal."
          />
        }
      />
      <RemoveAllDialog isVisible={isRemovingAll} onClose={() => setIsRemovingAll(false)} />
    </StackScreen>
  );
}

/** `foundCount` is the result of the last check, and `damagedCount` what is not repaired yet. */
function describeCheck(foundCount: number | null, damagedCount: number) {
  if (damagedCount > 0) {
    const message = `Files are missing from ${formatCount(damagedCount, 'item')}. They download again when the connection allows.`;
    return <Notice tone="warning" message={message} />;
  }
  if (foundCount === null) return null;
  const message =
    foundCount === 0 ? 'Every file is complete.' : `Repaired ${formatCount(foundCount, 'item')}.`;
  return <Notice tone="success" message={message} />;
}

function DownloadRow({ version }: { version: InstalledVersion }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const kind = version.source.kind === 'document' ? 'Document' : 'Presentation';
  return (
    <>
      <Row
        leading={<MediaThumbnail content={version} file={version.cover} width={THUMBNAIL_WIDTH} />}
        title={version.title}
        subtitle={
          version.isDamaged
            ? 'Needs repair'
            : `${kind} · ${formatFileSize(version.downloadSizeBytes)}`
        }
        subtitleTone={version.isDamaged ? 'danger' : 'neutral'}
        trailing={
          <IconButton
            icon="trash-2"
            color="textMuted"
            label={`Remove ${version.title}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <RemoveDownloadDialog
        content={version}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
