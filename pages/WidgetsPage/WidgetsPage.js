import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import SwitchRow from '../../components/cards/SwitchRow';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {useSetting} from '../../data/stores/settings';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';
import PracticeWidgetPreview from './PracticeWidgetPreview';
import PreviewSection from './PreviewSection';
import {useWidgetPreview} from './useWidgetPreview';
import VerseWidgetPreview from './VerseWidgetPreview';
import WidgetInstructions from './WidgetInstructions';

export default function WidgetsPage({navigation}) {
  const preview = useWidgetPreview();
  const pinnedVerse = useMemoryVerse(useSetting('widgetPinnedVerseId'));
  const isPracticeEnabled = useSetting('practiceWidgetEnabled');
  const savePracticeEnabled = useSaveSetting('practiceWidgetEnabled');

  return (
    <Page testID="widgetsPage">
      <PageHeader title={translate('widgetsPage.title')} />
      <PageScrollView>
        <PreviewSection title={translate('widgetsPage.verseWidget')}>
          {preview && <VerseWidgetPreview {...preview} />}
        </PreviewSection>
        <ListGroup>
          <ListRow
            icon="push-pin"
            label={translate('widgetsPage.pinnedVerse')}
            value={pinnedVerse?.reference ?? translate('widgets.verse.daily')}
            onPress={() => navigation.navigate('WidgetVerse')}
          />
        </ListGroup>
        <PreviewSection title={translate('widgetsPage.practiceWidget')}>
          {preview && <PracticeWidgetPreview {...preview} />}
        </PreviewSection>
        <ListGroup>
          <SwitchRow
            icon="psychology"
            label={translate('widgetsPage.practiceToggle')}
            description={translate('widgetsPage.practiceDescription')}
            isOn={isPracticeEnabled}
            onChange={savePracticeEnabled}
          />
        </ListGroup>
        <WidgetInstructions />
      </PageScrollView>
    </Page>
  );
}
