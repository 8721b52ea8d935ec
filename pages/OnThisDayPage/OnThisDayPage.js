import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {useLocalDate} from '../../data/stores/clockStore';
import {useOnThisDay} from '../../data/stores/journalHooks';
import {groupByYearsAgo} from '../../logic/journal/onThisDay';
import {translate} from '../../logic/localization/translate';
import RecordGroupList from '../SearchPage/RecordGroupList';

export default function OnThisDayPage({navigation}) {
  const localDate = useLocalDate();
  const records = useOnThisDay(localDate);

  return (
    <Page testID="onThisDayPage">
      <PageHeader title={translate('onThisDayPage.title')} />
      {records?.length === 0 ? (
        <PageScrollView>
          <EmptyState
            title={translate('onThisDayPage.emptyTitle')}
            message={translate('onThisDayPage.emptyMessage')}>
            <Button
              label={translate('journalPage.writeToday')}
              onPress={() => navigation.navigate('JournalEditor', {localDate})}
            />
          </EmptyState>
        </PageScrollView>
      ) : (
        <RecordGroupList
          groups={records && groupByYearsAgo(records, localDate)}
        />
      )}
    </Page>
  );
}
