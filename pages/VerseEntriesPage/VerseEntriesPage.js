import Notice from '../../components/cards/Notice';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useVerseEntries} from '../../data/stores/journalHooks';
import {formatReference} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';
import RecordGroupList from '../SearchPage/RecordGroupList';

export default function VerseEntriesPage({route}) {
  const {verseRange} = route.params;
  const records = useVerseEntries(verseRange);

  return (
    <Page testID="verseEntriesPage">
      <PageHeader title={translate('verseEntriesPage.title')} />
      <RecordGroupList
        groups={records && [{title: formatReference(verseRange), records}]}
        emptyState={<Notice message={translate('verseEntriesPage.empty')} />}
      />
    </Page>
  );
}
