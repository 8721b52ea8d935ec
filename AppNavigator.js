import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {StatusBar} from 'react-native';

import {FULL_SCREEN_ROUTES, ONBOARDING_ROUTES} from './AppRoutes';
import AppStack from './AppStack';
import AppTabs from './AppTabs';
import AppTasks from './AppTasks';
import PopupProvider from './components/popups/PopupProvider';
import {useServices} from './data/AppContext';
import {useDeviceValue} from './data/stores/deviceStore';
import {useSetting} from './data/stores/settings';
import {TAB_NAMES} from './logic/settings/tabThemes';
import LinkHandler from './pages/LaunchPage/LinkHandler';
import LockGate from './pages/LockPage/LockGate';
import {useTabTheme} from './pages/ThemePage/useTabTheme';
import {ThemeContext} from './styles/ThemeContext';

const TABS_ROUTES = [
  {name: 'Tabs', presentation: 'card', getComponent: () => AppTabs},
];

function createNavigationTheme({colors, isDark}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
}

export default function AppNavigator() {
  const {systemSettings} = useServices();
  const navigationRef = useNavigationContainerRef();
  const isOnboarded = useDeviceValue('isOnboarded');
  const appearance = useSetting('appearance');
  // Full-screen routes and popups take the theme of the tab beneath them.
  const [tabIndex, setTabIndex] = useState(0);
  const theme = useTabTheme(TAB_NAMES[tabIndex]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    systemSettings.applyAppearance(appearance);
  }, [appearance, systemSettings]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <AppTasks />
      <LockGate>
        <PopupProvider>
          <NavigationContainer
            ref={navigationRef}
            documentTitle={{enabled: false}}
            theme={navigationTheme}
            onStateChange={state =>
              setTabIndex(state.routes[0].state?.index ?? 0)
            }>
            <AppStack
              routes={[
                ...(isOnboarded ? TABS_ROUTES : ONBOARDING_ROUTES),
                ...FULL_SCREEN_ROUTES,
              ]}
            />
          </NavigationContainer>
          {isOnboarded && <LinkHandler navigationRef={navigationRef} />}
        </PopupProvider>
      </LockGate>
    </ThemeContext>
  );
}
