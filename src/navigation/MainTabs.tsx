import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountsScreen } from '../screens/Accounts/AccountsScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { CapsuleTabBar } from './CapsuleTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <CapsuleTabBar {...props} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Accounts" component={AccountsScreen} />
    </Tabs.Navigator>
  );
}
