import {View} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import ThemeGrid from '../../components/inputs/ThemeGrid';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {TAB_ICONS} from '../../components/layout/TabBar';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {getTabThemeId, TAB_NAMES} from '../../logic/settings/tabThemes';
import {getTheme} from '../../styles/themes';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';

function describeTabTheme(themeId) {
  return themeId === null
    ? translate('themePage.sameAsApp')
    : getTheme(themeId, 'light').name;
}

export default function ThemePage({navigation}) {
  const appThemeId = useSetting('appTheme');
  const tabThemes = useSetting('tabThemes');
  const saveAppTheme = useSaveSetting('appTheme');
  return (
    <Page testID="themePage">
      <PageHeader title={translate('themePage.title')} />
      <PageScrollView>
        <View>
          <GroupHeading title={translate('themePage.wholeApp')} />
          <ThemeGrid selectedThemeId={appThemeId} onSelect={saveAppTheme} />
        </View>
        <ListGroup title={translate('themePage.eachTab')}>
          {TAB_NAMES.map(tabName => (
            <ListRow
              key={tabName}
              icon={TAB_ICONS[tabName]}
              label={translate(`tabs.${tabName}`)}
              value={describeTabTheme(getTabThemeId(tabThemes, tabName))}
              onPress={() => navigation.navigate('TabTheme', {tabName})}
            />
          ))}
        </ListGroup>
      </PageScrollView>
    </Page>
  );
}
