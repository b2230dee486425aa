import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeDownload } from '@/components/content/describe-download';
import { RemoveDownloadDialog } from '@/components/content/remove-download-dialog';
import { AppPressable } from '@/components/ui/app-pressable';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SwitchRow } from '@/components/ui/switch-row';
import { getCornerStyle, sizes, spacing, tones } from '@/constants/theme';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ContentVersion } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';

interface OfflineToggleProps {
  /** The newest version. */
  content: ContentVersion;
}

function useOfflineToggle(content: ContentVersion) {
  const { itemId } = content;
  const { downloads } = useWorkspace();
  const installed = useInstalledVersion(itemId);
  const activity = useDownloadActivity(itemId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isOfflineEnabled = Boolean(installed ?? activity);

  function toggleDownload() {
    if (installed) setIsConfirming(true);
    else if (activity) downloads.remove(itemId).catch(showErrorToast);
    else downloads.download(itemId).catch(showErrorToast);
  }

  const dialog = (
    <RemoveDownloadDialog
      content={content}
      isVisible={isConfirming}
      onClose={() => setIsConfirming(false)}
    />
  );
  return {
    ...describeDownload(content, installed, activity),
    isOfflineEnabled,
    toggleDownload,
    dialog,
  };
}

/** The toggle as an icon, for the trailing edge of a row. */
export function OfflineToggle({ content }: OfflineToggleProps) {
  const { label, icon, tone, isOfflineEnabled, toggleDownload, dialog } = useOfflineToggle(content);
  return (
    <>
      <AppPressable
        role="switch"
        label={`Keep ${content.title} offline`}
        accessibilityHint={label}
        aria-checked={isOfflineEnabled}
        feedback="highlight"
        onPress={toggleDownload}
        style={styles.button}
      >
        <Icon name={icon} color={tones[tone].color} />
      </AppPressable>
      {dialog}
    </>
  );
}

export function OfflineSwitchRow({ content }: OfflineToggleProps) {
  const { label, icon, tone, isOfflineEnabled, toggleDownload, dialog } = useOfflineToggle(content);
  return (
    <>
      <SwitchRow
        title="Keep offline"
        subtitle={label}
        leading={<IconTile icon={icon} tone={isOfflineEnabled ? tone : 'accent'} />}
        isChecked={isOfflineEnabled}
        onChange={toggleDownload}
      />
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    ...getCornerStyle('card'),
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the icon, not its touch target, with the row's padding.
    marginHorizontal: -spacing.md,
  },
});
