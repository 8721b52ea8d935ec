import {useState} from 'react';

import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {translate} from '../../logic/localization/translate';
import PrayNowSession from './PrayNowSession';
import PrayNowSummary from './PrayNowSummary';

export default function PrayNowPage() {
  const [isFinished, setIsFinished] = useState(false);

  return (
    <Page testID="prayNowPage">
      <PageHeader isModal title={translate('prayNowPage.title')} />
      {isFinished ? (
        <PrayNowSummary />
      ) : (
        <PrayNowSession onFinish={() => setIsFinished(true)} />
      )}
    </Page>
  );
}
