import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import Button from '../../components/buttons/Button';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {countVersesByBook} from '../../logic/progress/countVersesByBook';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import ChartCard from './ChartCard';

const COLLAPSED_BOOK_COUNT = 5;
const BAR_HEIGHT = 8;

export default function BookChartCard({memorizedVerses}) {
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const books = countVersesByBook(memorizedVerses);
  const visibleBooks = isExpanded
    ? books
    : books.slice(0, COLLAPSED_BOOK_COUNT);
  const maxVerseCount = books[0].verseCount;

  return (
    <ChartCard
      title={translate('progressPage.books.title')}
      caption={translate('progressPage.books.caption', {count: books.length})}
      summary={visibleBooks
        .map(({bookName, verseCount}) =>
          translate('progressPage.books.summary', {
            bookName,
            count: verseCount,
          }),
        )
        .join(' ')}
      footer={
        books.length > COLLAPSED_BOOK_COUNT && (
          <Button
            isCompact
            variant="soft"
            aria-expanded={isExpanded}
            label={translate(
              isExpanded
                ? 'progressPage.books.showFewer'
                : 'progressPage.books.showAll',
            )}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      {visibleBooks.map(({bookName, verseCount}) => (
        <View key={bookName} style={styles.book}>
          <View style={styles.labels}>
            <AppText variant="caption" style={styles.name}>
              {bookName}
            </AppText>
            <AppText variant="captionStrong">{verseCount}</AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width="100%"
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={colors.accentSoft}
            />
            <Rect
              width={`${(100 * verseCount) / maxVerseCount}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={colors.accent}
            />
          </Svg>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  book: {gap: 2, paddingVertical: SPACING.xs},
  labels: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: {flexShrink: 1},
});
