import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import GroupHeading from '../../components/layout/GroupHeading';
import RemovableRowList from '../../components/layout/RemovableRowList';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import AnsweredCard from './AnsweredCard';
import BlessingCard from './BlessingCard';
import PersonRow from './PersonRow';
import RequestRow from './RequestRow';

const getRowKey = row => `${row.type}:${row.id}`;
const getRowType = row => row.type;

function renderRow({item: row}) {
  switch (row.type) {
    case 'heading':
      return (
        <GroupHeading
          title={translate(`prayerPage.groups.${row.id}`, {count: row.count})}
        />
      );
    case 'prayerAnswer':
      return <AnsweredCard requestId={row.id} />;
    case 'blessing':
      return <BlessingCard blessing={row} />;
    default:
      return (
        <CardSegment
          isFirst={row.isFirst}
          isLast={row.isLast}
          style={row.isLast && styles.lastSegment}>
          {row.type === 'person' ? (
            <PersonRow person={row.person} />
          ) : (
            <RequestRow request={row.request} />
          )}
        </CardSegment>
      );
  }
}

/** `rows` come from logic/prayer/prayerRows. */
export default function PrayerRowList({rows, header, footer}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <RemovableRowList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  lastSegment: {marginBottom: SPACING.md},
});
