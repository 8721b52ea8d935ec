import ListGroup from '../../components/cards/ListGroup';
import OptionRow from '../../components/cards/OptionRow';
import ThemeGrid from '../../components/inputs/ThemeGrid';
import Sheet from '../../components/popups/Sheet';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {getTabThemeId, setTabThemeId} from '../../logic/settings/tabThemes';
import {ThemeContext} from '../../styles/ThemeContext';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';
import {useTabTheme} from '../ThemePage/useTabTheme';

export default function TabThemePage({navigation, route}) {
  const {tabName} = route.params;
  const theme = useTabTheme(tabName);
  const tabThemes = useSetting('tabThemes');
  const saveTabThemes = useSaveSetting('tabThemes');
  const selectedThemeId = getTabThemeId(tabThemes, tabName);

  function selectTheme(themeId) {
    return saveTabThemes(setTabThemeId(tabThemes, tabName, themeId));
  }

  return (
    <ThemeContext value={theme}>
      <Sheet
        title={translate('themePage.tabTitle', {
          tab: translate(`tabs.${tabName}`),
        })}
        onClose={navigation.goBack}>
        <ListGroup>
          <OptionRow
            label={translate('themePage.sameAsApp')}
            isSelected={selectedThemeId === null}
            onPress={() => selectTheme(null)}
          />
        </ListGroup>
        <ThemeGrid selectedThemeId={selectedThemeId} onSelect={selectTheme} />
      </Sheet>
    </ThemeContext>
  );
}
