import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {translate} from '../../logic/localization/translate';
import {createPassageContent} from '../../logic/share/cardContent';
import {fitsOnCard} from '../../logic/share/cardSegments';
import Composer from './Composer';
import LongPassageComposer from './LongPassageComposer';
import RequestComposer from './RequestComposer';

function renderComposer({passage, requestId}) {
  if (requestId) {
    return <RequestComposer requestId={requestId} />;
  }
  return fitsOnCard(passage.text) ? (
    <Composer content={createPassageContent(passage)} />
  ) : (
    <LongPassageComposer passage={passage} />
  );
}

export default function ShareCardPage({route}) {
  return (
    <Page testID="shareCardPage">
      <PageHeader isModal title={translate('shareCardPage.title')} />
      {renderComposer(route.params)}
    </Page>
  );
}
