import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ScreenGuard } from '@/app-shell';
import type { TabParams } from '@/shared/navigation/routeTable';
import { UnderTabBar } from '@/shared/ui/clearance';
import { FloatingTabBar } from '@/shared/ui/FloatingTabBar';

import { pages } from './pages';

const Tab = createBottomTabNavigator<TabParams>();

const tabs = [
  { key: 'Dashboard', icon: 'view-dashboard-outline' },
  { key: 'Trips', icon: 'map-outline' },
  { key: 'Accommodations', icon: 'tent' },
  { key: 'Vehicles', icon: 'rv-truck' },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <FloatingTabBar
      tabs={tabs.map((tab) => ({ ...tab, label: t(`tab.${tab.key}`) }))}
      activeKey={tabs[state.index].key}
      onSelect={(key) => navigation.navigate(key)}
    />
  );
}

export function Tabs() {
  return (
    <UnderTabBar value>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map(({ key }) => (
          <Tab.Screen key={key} name={key} getComponent={pages[key]} />
        ))}
      </Tab.Navigator>
    </UnderTabBar>
  );
}
