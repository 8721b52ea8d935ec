import {useColorScheme} from 'react-native';

import {useSetting} from '../../data/stores/settings';
import {resolveColorScheme} from '../../logic/settings/resolveColorScheme';
import {getTabThemeId} from '../../logic/settings/tabThemes';
import {getTheme} from '../../styles/themes';

export function useTabTheme(tabName) {
  const appThemeId = useSetting('appTheme');
  const tabThemeId = getTabThemeId(useSetting('tabThemes'), tabName);
  const colorScheme = resolveColorScheme(
    useSetting('appearance'),
    useColorScheme(),
  );
  return getTheme(tabThemeId ?? appThemeId, colorScheme);
}
