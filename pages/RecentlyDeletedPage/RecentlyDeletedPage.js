import {StyleSheet} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import AppText from '../../components/text/AppText';
import {useDeletedItems} from '../../data/queries/useDeletedItems';
import {useLocalDate} from '../../data/stores/clockStore';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import RecordSummaryRow from '../SyncPage/RecordSummaryRow';
import {describeRemainingTime} from './describeRemainingTime';
import {usePurgePrompt} from './usePurgePrompt';

export default function RecentlyDeletedPage({navigation}) {
  const deletedItems = useDeletedItems();
  const localDate = useLocalDate();
  const confirmPurge = usePurgePrompt();
  const hasItems = deletedItems?.length > 0;

  function renderItem({item, index}) {
    return (
      <RecordSummaryRow
        record={item.record}
        caption={describeRemainingTime(item.record, localDate)}
        isFirst={index === 0}
        isLast={index === deletedItems.length - 1}
        onPress={() => navigation.navigate('DeletedItem', {deletedItem: item})}
      />
    );
  }

  return (
    <Page testID="recentlyDeletedPage">
      <PageHeader title={translate('recentlyDeletedPage.title')}>
        {hasItems && (
          <IconButton
            variant="dangerText"
            icon="delete-sweep"
            label={translate('recentlyDeletedPage.purgeAll')}
            onPress={() => confirmPurge(deletedItems)}
          />
        )}
      </PageHeader>
      {hasItems ? (
        <PageList
          data={deletedItems}
          keyExtractor={item => item.key}
          renderItem={renderItem}
          ListHeaderComponent={
            <AppText
              variant="subtitle"
              color="textMuted"
              style={styles.message}>
              {translate('recentlyDeletedPage.message')}
            </AppText>
          }
        />
      ) : (
        <PageScrollView>
          {deletedItems ? (
            <EmptyState
              title={translate('recentlyDeletedPage.emptyTitle')}
              message={translate('recentlyDeletedPage.message')}
            />
          ) : (
            <SkeletonCards />
          )}
        </PageScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  message: {paddingBottom: SPACING.lg},
});
