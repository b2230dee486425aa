import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { TabBar, type TabItem } from '@/components/ui/tab-bar';

/** Each key is the name of a route in `app/(workspace)/(tabs)`. */
const TAB_ITEMS: TabItem[] = [
  { key: 'index', label: 'Presentations', icon: 'monitor' },
  { key: 'library', label: 'Library', icon: 'folder' },
  { key: 'messages', label: 'Messages', icon: 'message-square' },
  { key: 'reports', label: 'Reports', icon: 'bar-chart-2' },
  { key: 'settings', label: 'Settings', icon: 'settings' },
];

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      items={TAB_ITEMS}
      selectedKey={state.routes[state.index]?.name ?? 'index'}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabNavigator() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar} />;
}
