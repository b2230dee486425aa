import { type Href, router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';

export function SettingsRow({ icon, title, href }: { icon: IconName; title: string; href: Href }) {
  return (
    <Row
      leading={<IconTile icon={icon} />}
      title={title}
      hasChevron
      onPress={() => router.push(href)}
    />
  );
}
