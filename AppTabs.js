import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {ROUTES_BY_TAB} from './AppRoutes';
import AppStack from './AppStack';
import TabBar from './components/layout/TabBar';
import {TAB_NAMES} from './logic/settings/tabThemes';
import {useTabTheme} from './pages/ThemePage/useTabTheme';
import {ThemeContext} from './styles/ThemeContext';

const Tabs = createBottomTabNavigator();

function TabStack({route}) {
  const theme = useTabTheme(route.name);
  const insets = useSafeAreaInsets();
  // The tab bar takes the bottom inset.
  const tabInsets = useMemo(() => ({...insets, bottom: 0}), [insets]);
  return (
    <ThemeContext value={theme}>
      <SafeAreaInsetsContext value={tabInsets}>
        <AppStack routes={ROUTES_BY_TAB[route.name]} />
      </SafeAreaInsetsContext>
    </ThemeContext>
  );
}

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export default function AppTabs() {
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
