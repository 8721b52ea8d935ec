import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {usePrayerList} from '../../data/stores/prayerHooks';
import {useBaseRecord} from '../../data/stores/useBaseRecord';
import {translate} from '../../logic/localization/translate';
import RequestForm from './RequestForm';

export default function RequestEditorPage({route}) {
  const {requestId, personId} = route.params ?? {};
  const baseRecord = useBaseRecord('prayerRequest', requestId);
  const people = usePrayerList();
  const titleKey = requestId
    ? 'requestEditorPage.editTitle'
    : 'requestEditorPage.newTitle';

  return (
    <Page testID="requestEditorPage">
      <PageHeader isModal title={translate(titleKey)} />
      {people && baseRecord !== undefined ? (
        <RequestForm
          baseRecord={baseRecord}
          people={people}
          initialPersonId={baseRecord?.personId ?? personId}
        />
      ) : (
        <Column>
          <SkeletonCards />
        </Column>
      )}
    </Page>
  );
}
