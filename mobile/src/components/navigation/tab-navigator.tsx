import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { useCrmFailureToast } from '@/components/crm/use-crm-failure-toast';
import { useFailureToasts } from '@/components/emails/unseen-failures';
import { TabBar, type TabItem } from '@/components/ui/tab-bar';
import { useUnreadMessageCount } from '@/hooks/use-chat';
import { usePrefetchDirectory } from '@/hooks/use-directory';
import { useUnseenFailureIds } from '@/hooks/use-email-sends';

/** Each key is the name of a route in `app/(workspace)/(tabs)`. */
const TAB_ITEMS: TabItem[] = [
  { key: 'index', label: 'Presentations', icon: 'monitor' },
  { key: 'library', label: 'Library', icon: 'folder' },
  { key: 'messages', label: 'Messages', icon: 'message-square' },
  { key: 'reports', label: 'Reports', icon: 'bar-chart-2' },
  { key: 'settings', label: 'Settings', icon: 'settings' },
];

function WorkspaceTabBar({ state, navigation }: BottomTabBarProps) {
  const badgeCount = useUnreadMessageCount() + useUnseenFailureIds().length;
  useFailureToasts();
  useCrmFailureToast();
  return (
    <TabBar
      items={TAB_ITEMS.map((item) => (item.key === 'messages' ? { ...item, badgeCount } : item))}
      selectedKey={state.routes[state.index]?.name ?? 'index'}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabNavigator() {
  usePrefetchDirectory();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <WorkspaceTabBar {...props} />}
    />
  );
}
