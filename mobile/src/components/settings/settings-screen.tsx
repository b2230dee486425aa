import { ROLE_NAMES } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { SyncBadge } from '@/components/sync/sync-badge';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useServices } from '@/hooks/use-services';
import { useUser } from '@/hooks/use-workspace';

import { OrganisationGroup } from './organisation-group';
import { EmailGroup, PhoneGroup } from './preference-groups';

export function SettingsScreen() {
  const user = useUser();
  const { appVersion } = useServices().deviceInfo;
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <TabScreen title="Settings" trailing={<SyncBadge />}>
      <ScreenScrollView>
        <RowGroup>
          <Row
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={`${user.email}\n${ROLE_NAMES[user.role]}`}
            hasChevron
            onPress={() => router.push('/account')}
          />
        </RowGroup>
        <PhoneGroup />
        <OrganisationGroup />
        <EmailGroup />
        <RowGroup>
          <Row
            leading={<IconTile icon="log-out" tone="danger" />}
            title="Sign out"
            titleColor="danger"
            onPress={() => setIsSignOutVisible(true)}
          />
        </RowGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          Deckroam · Version {appVersion}
        </AppText>
      </ScreenScrollView>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </TabScreen>
  );
}
