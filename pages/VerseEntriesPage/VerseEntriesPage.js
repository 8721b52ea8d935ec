import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {useVerseEntries} from '../../data/stores/journalHooks';
import {formatReference} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';
import RecordGroupList from '../SearchPage/RecordGroupList';

export default function VerseEntriesPage({navigation, route}) {
  const {verseRange} = route.params;
  const records = useVerseEntries(verseRange);
  const reference = formatReference(verseRange);

  return (
    <Page testID="verseEntriesPage">
      <PageHeader title={translate('verseEntriesPage.title')} />
      {records?.length === 0 ? (
        <PageScrollView>
          <EmptyState
            title={translate('verseEntriesPage.emptyTitle')}
            message={translate('verseEntriesPage.emptyMessage', {reference})}>
            <Button
              label={translate('verseEntriesPage.backToVerse')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        </PageScrollView>
      ) : (
        <RecordGroupList groups={records && [{title: reference, records}]} />
      )}
    </Page>
  );
}
