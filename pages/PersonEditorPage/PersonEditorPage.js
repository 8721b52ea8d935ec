import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useBaseRecord} from '../../data/stores/useBaseRecord';
import {translate} from '../../logic/localization/translate';
import PersonForm from './PersonForm';

export default function PersonEditorPage({route}) {
  const personId = route.params?.personId;
  const baseRecord = useBaseRecord('person', personId);
  const titleKey = personId
    ? 'personEditorPage.editTitle'
    : 'personEditorPage.newTitle';

  return (
    <Page testID="personEditorPage">
      <PageHeader isModal title={translate(titleKey)} />
      {baseRecord !== undefined && (
        <PersonForm personId={personId} baseRecord={baseRecord} />
      )}
    </Page>
  );
}
