import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import HighlightedText from '../../components/text/HighlightedText';
import IconTile from '../../components/text/IconTile';
import {useRecordSummary} from '../../data/stores/searchHooks';
import {formatDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import {createSnippet} from '../../logic/search/createSnippet';
import {getRecordDate} from '../../logic/search/recordDates';
import {useIsLargeText} from '../../styles/layoutHooks';
import {ICONS_BY_RECORD_TYPE} from '../../styles/recordIcons';
import {SPACING} from '../../styles/spacing';

const LINK_BY_RECORD_TYPE = {
  memoryVerse: {route: 'VerseDetail', idParam: 'verseId'},
  person: {route: 'Person', idParam: 'personId'},
  prayerRequest: {route: 'PrayerRequest', idParam: 'requestId'},
  prayerAnswer: {route: 'AnsweredPrayer', idParam: 'requestId'},
  blessing: {route: 'BlessingEditor', idParam: 'blessingId'},
  journalEntry: {route: 'JournalEditor', idParam: 'localDate'},
};

function describeDate(record) {
  const localDate = getRecordDate(record);
  const date = localDate && formatDate(localDate, 'shortDate');
  return record.type === 'prayerAnswer'
    ? translate('searchPage.answeredOn', {date})
    : date;
}

/** An excerpt of `record` that opens it, with the words of `query` highlighted. */
function RecordRow({record, query = ''}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const summary = useRecordSummary(record);

  if (!summary) {
    return null;
  }
  const {title, text} = summary;
  const {route, idParam} = LINK_BY_RECORD_TYPE[record.type];
  const heading = title || translate(`searchPage.untitled.${record.type}`);
  const dateText = describeDate(record);
  const snippet = createSnippet(text, query);

  return (
    <Touchable
      testID="recordRow"
      aria-label={[heading, dateText, snippet].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate(route, {[idParam]: record.id})}
      style={styles.row}>
      {!isLargeText && <IconTile name={ICONS_BY_RECORD_TYPE[record.type]} />}
      <View style={styles.content}>
        <View style={styles.heading}>
          <HighlightedText
            variant="bodyStrong"
            text={heading}
            query={title ? query : ''}
            numberOfLines={3}
            style={styles.title}
          />
          {dateText && (
            <AppText variant="caption" color="textMuted" style={styles.title}>
              {dateText}
            </AppText>
          )}
        </View>
        {snippet !== '' && (
          <HighlightedText
            variant="excerpt"
            color="textMuted"
            text={snippet}
            query={query}
            numberOfLines={isLargeText ? 7 : 3}
          />
        )}
      </View>
    </Touchable>
  );
}

export default memo(RecordRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {flex: 1, gap: 2, justifyContent: 'center'},
  heading: {
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
});
