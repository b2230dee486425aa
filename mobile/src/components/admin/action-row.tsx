import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { useIsConnected } from '@/hooks/use-workspace';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Disables the row, and replaces `subtitle` and `value`. */
  disabledReason?: string;
  onPress: () => void;
}

/** A row that needs a connection. Its screen shows an OfflineNotice with the reason. */
export function ActionRow({ icon, isDestructive, disabledReason, ...rowProps }: ActionRowProps) {
  const isEnabled = useIsConnected() && !disabledReason;
  if (!isEnabled) {
    return (
      <Row
        leading={<IconTile icon={icon} tone="neutral" />}
        title={rowProps.title}
        titleColor="textMuted"
        subtitle={disabledReason ?? rowProps.subtitle}
        value={disabledReason ? undefined : rowProps.value}
      />
    );
  }
  return (
    <Row
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      titleColor={isDestructive ? 'danger' : 'text'}
      {...rowProps}
    />
  );
}
