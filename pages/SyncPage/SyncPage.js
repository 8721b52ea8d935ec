import {StyleSheet, View} from 'react-native';

import Notice from '../../components/cards/Notice';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import {useConflicts} from '../../data/stores/conflictHooks';
import {SPACING} from '../../styles/spacing';
import RecordSummaryRow from './RecordSummaryRow';
import SyncOptions from './SyncOptions';
import SyncStatusCard from './SyncStatusCard';
import {useDataProblems} from './useDataProblems';
import {useSyncText} from './useSyncText';

export default function SyncPage({navigation}) {
  const getSyncText = useSyncText();
  const conflicts = useConflicts() ?? [];
  const problems = useDataProblems();

  function renderConflict({item: {conflictCopy}, index}) {
    return (
      <RecordSummaryRow
        record={conflictCopy}
        isFirst={index === 0}
        isLast={index === conflicts.length - 1}
        onPress={() =>
          navigation.navigate('Conflict', {conflictCopyId: conflictCopy.id})
        }
      />
    );
  }

  return (
    <Page testID="syncPage">
      <PageHeader title={getSyncText('title')} />
      <PageList
        data={conflicts}
        keyExtractor={conflict => conflict.conflictCopy.id}
        renderItem={renderConflict}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncStatusCard />
            {problems.map(message => (
              <Notice key={message} isError message={message} />
            ))}
            {conflicts.length > 0 && (
              <GroupHeading title={getSyncText('conflictsTitle')} />
            )}
          </View>
        }
        ListFooterComponent={SyncOptions}
        ListFooterComponentStyle={styles.footer}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  footer: {paddingTop: SPACING.md},
});
