import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import TabHeader from '../../components/layout/TabHeader';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {getTheme} from '../../styles/themes';
import ExportRow from '../ImportPage/ExportRow';
import EraseDataRow from '../SyncPage/EraseDataRow';
import SyncSettingsRow from '../SyncPage/SyncSettingsRow';
import AppearanceRow from './AppearanceRow';
import AppLockRow from './AppLockRow';
import JournalPromptRow from './JournalPromptRow';
import ReminderGroup from './ReminderGroup';
import TranslationRow from './TranslationRow';

export default function SettingsPage({navigation}) {
  const themeName = getTheme(useSetting('appTheme'), 'light').name;
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Page testID="settingsPage">
      <TabHeader title={translate('tabs.Settings')} />
      <PageScrollView ref={scrollViewRef}>
        <ReminderGroup title={translate('settingsPage.reminderGroup')} />
        <ListGroup title={translate('settingsPage.lookGroup')}>
          <ListRow
            icon="palette"
            label={translate('themePage.title')}
            value={themeName}
            onPress={() => navigation.navigate('Theme')}
          />
          <AppearanceRow />
          <ListRow
            icon="widgets"
            label={translate('settingsPage.widgets')}
            onPress={() => navigation.navigate('Widgets')}
          />
        </ListGroup>
        <ListGroup title={translate('settingsPage.readingGroup')}>
          <TranslationRow />
          <JournalPromptRow />
        </ListGroup>
        <ListGroup title={translate('settingsPage.dataGroup')}>
          <SyncSettingsRow />
          <AppLockRow />
          <ExportRow />
          <ListRow
            icon="file-download"
            label={translate('settingsPage.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="restore-from-trash"
            label={translate('settingsPage.recentlyDeleted')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <EraseDataRow />
        </ListGroup>
        <ListGroup title={translate('appName')}>
          <ListRow
            icon="info"
            label={translate('aboutPage.title')}
            description={translate('settingsPage.aboutDescription')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </PageScrollView>
    </Page>
  );
}
