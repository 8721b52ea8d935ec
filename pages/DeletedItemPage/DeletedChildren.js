import {StyleSheet} from 'react-native';

import Divider from '../../components/layout/Divider';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {describeRecord} from '../../logic/records/describeRecord';
import {hasTypedText} from '../../logic/records/recordFields';
import {SPACING} from '../../styles/spacing';

const CHILD_TYPES = {
  collection: 'collectionMembership',
  person: 'prayerRequest',
  prayerRequest: 'prayerAnswer',
};

/** The records that were deleted with the item, and are restored or purged with it. */
export default function DeletedChildren({deletedItem: {record, tombstones}}) {
  const childType = CHILD_TYPES[record.type];
  const childRecords = tombstones.filter(({type}) => type === childType);
  if (childRecords.length === 0) {
    return null;
  }

  return (
    <>
      <Divider style={styles.divider} />
      <AppText variant="captionStrong" color="textMuted">
        {translate(`recentlyDeletedPage.children.${childType}`, {
          count: childRecords.length,
        })}
      </AppText>
      {childRecords.filter(hasTypedText).map(childRecord => (
        <AppText key={childRecord.id} selectable variant="excerpt">
          {describeRecord(childRecord).text}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 0, marginVertical: SPACING.xs},
});
