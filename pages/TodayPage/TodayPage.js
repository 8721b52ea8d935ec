import Page from '../../components/layout/Page';
import TabHeader from '../../components/layout/TabHeader';
import {translate} from '../../logic/localization/translate';

export default function TodayPage() {
  return (
    <Page testID="todayPage">
      <TabHeader title={translate('tabs.Today')} />
    </Page>
  );
}
