import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import CardSegment from '../../components/cards/CardSegment';
import GroupHeading from '../../components/layout/GroupHeading';
import PageList from '../../components/layout/PageList';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {getRecordKey} from '../../logic/records/recordKeys';
import {SPACING} from '../../styles/spacing';
import RecordRow from './RecordRow';

function createGroupRows({title, records, action}) {
  const recordRows = records.map((record, index) => ({
    type: 'record',
    key: getRecordKey(record),
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1 && !action,
  }));
  const actionRows = action
    ? [{type: 'action', key: `action:${title}`, action}]
    : [];
  return [{type: 'heading', key: title, title}, ...recordRows, ...actionRows];
}

/**
 * `groups` is `[{title, records, action}]`, or undefined while loading. `action`
 * holds the props of an optional Button that ends the group.
 */
export default function RecordGroupList({ref, groups, query, emptyState}) {
  const rows = (groups ?? [])
    .filter(group => group.records.length > 0)
    .flatMap(createGroupRows);

  function renderRow({item}) {
    if (item.type === 'heading') {
      return <GroupHeading title={item.title} style={styles.heading} />;
    }
    if (item.type === 'action') {
      return (
        <CardSegment isLast>
          <Button isCompact variant="text" {...item.action} />
        </CardSegment>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <RecordRow record={item.record} query={query} />
      </CardSegment>
    );
  }

  return (
    <PageList
      ref={ref}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={groups ? emptyState : <SkeletonCards />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.md},
});
