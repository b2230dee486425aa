import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { useFailureToasts } from '@/components/emails/unseen-failures';
import { TabBar, type TabItem } from '@/components/ui/tab-bar';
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
  const badgeCount = useUnseenFailureIds().length;
  useFailureToasts();
  return (
    <TabBar
      items={TAB_ITEMS.map((item) => (item.key === 'messages' ? { ...item, badgeCount } : item))}
      selectedKey={state.routes[state.index]?.name ?? 'index'}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <WorkspaceTabBar {...props} />}
    />
  );
}
