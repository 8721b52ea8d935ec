import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {formatDate} from '../../logic/dates/formatDates';
import {getEntryExcerpt} from '../../logic/journal/entryText';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import ReferenceChip from '../JournalEditorPage/ReferenceChip';

const DATE_WIDTH = 48;
const MAX_REFERENCE_COUNT = 3;

function EntryCard({journalEntry}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 6 : 3;
  const dateWidth = DATE_WIDTH * useWindowDimensions().fontScale;
  const indentStyle = {paddingLeft: dateWidth + 2 * SPACING.sm};
  const {date: localDate, insertedRefs} = journalEntry;
  const {title, text} = getEntryExcerpt(journalEntry);
  const labelParts = [formatDate(localDate, 'weekdayLongDate'), title, text];

  return (
    <Card testID="journalPage.entryCard" style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('JournalEditor', {localDate})}
        style={[styles.content, !isLargeText && styles.contentRow]}>
        <View
          style={
            isLargeText
              ? styles.dateRow
              : [styles.dateColumn, {width: dateWidth}]
          }>
          <AppText variant="overline" color="textMuted">
            {formatDate(localDate, 'shortWeekday')}
          </AppText>
          <AppText variant="headline">{formatDate(localDate, 'day')}</AppText>
        </View>
        <View style={styles.excerpt}>
          {title !== '' && (
            <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
              {title}
            </AppText>
          )}
          {text !== '' && (
            <AppText
              variant="excerpt"
              color={title ? 'textMuted' : 'text'}
              numberOfLines={maxLineCount}>
              {text}
            </AppText>
          )}
        </View>
      </Touchable>
      {insertedRefs.length > 0 && (
        <View style={[styles.references, !isLargeText && indentStyle]}>
          {insertedRefs
            .slice(0, MAX_REFERENCE_COUNT)
            .map((reference, index) => (
              <ReferenceChip key={index} reference={reference} />
            ))}
        </View>
      )}
      <ConflictNotice
        type="journalEntry"
        id={localDate}
        style={styles.conflictNotice}
      />
    </Card>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md, padding: 0},
  content: {gap: SPACING.sm, padding: SPACING.lg},
  contentRow: {flexDirection: 'row', paddingLeft: SPACING.sm},
  dateColumn: {alignItems: 'center', paddingTop: 3},
  dateRow: {alignItems: 'baseline', flexDirection: 'row', gap: SPACING.sm},
  excerpt: {flexGrow: 1, flexShrink: 1, gap: 2},
  references: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.md,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  conflictNotice: {margin: SPACING.lg, marginTop: 0},
});
