import {useCallback, useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';

import ErrorScreen from '../../components/layout/ErrorScreen';
import {AppContext} from '../../data/AppContext';
import {NewerFormatError} from '../../data/storage/migrateStorage';
import {getStores} from '../../data/stores/createStores';
import {translate} from '../../logic/localization/translate';
import {DEFAULT_SETTINGS} from '../../logic/settings/defaultSettings';
import {resolveColorScheme} from '../../logic/settings/resolveColorScheme';
import {ThemeContext} from '../../styles/ThemeContext';
import {getTheme} from '../../styles/themes';

/** Opens the stores behind the splash screen, then renders `children` or the failure. */
export default function LaunchGate({services, children}) {
  const [{context, error}, setResult] = useState({});
  const colorScheme = resolveColorScheme('system', useColorScheme());

  const openStores = useCallback(async () => {
    try {
      setResult({context: {services, stores: await getStores(services)}});
    } catch (launchError) {
      setResult({error: launchError});
    }
    await services.splashScreen.hideSplashScreen();
  }, [services]);

  useEffect(() => {
    openStores();
  }, [openStores]);

  const errorKey =
    error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
  return (
    <ThemeContext value={getTheme(DEFAULT_SETTINGS.appTheme, colorScheme)}>
      {context && <AppContext value={context}>{children}</AppContext>}
      {error && (
        <ErrorScreen
          title={translate(`launchPage.${errorKey}.title`)}
          message={translate(`launchPage.${errorKey}.message`)}
          onRetry={openStores}
        />
      )}
    </ThemeContext>
  );
}
