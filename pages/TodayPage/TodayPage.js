import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Column from '../../components/layout/Column';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import TodayJournalCard from '../JournalPage/TodayJournalCard';
import WriteAboutVerseCard from '../JournalPage/WriteAboutVerseCard';
import ReviewCard from '../PracticePage/ReviewCard';
import TodayPrayerSection from '../PrayerPage/TodayPrayerSection';
import QuietTimeCard from '../QuietTimePage/QuietTimeCard';
import VerseActionBar from '../VerseDetailPage/VerseActionBar';
import DailyVerseLink from './DailyVerseLink';
import LearnCard from './LearnCard';
import StreakBadge from './StreakBadge';
import TodayHeader from './TodayHeader';
import {useAfterFirstPaint} from './useAfterFirstPaint';
import {useReadingActivity} from './useReadingActivity';
import {useTodayVerse} from './useTodayVerse';
import VerseHero from './VerseHero';

export default function TodayPage() {
  const styles = useThemedStyles(createStyles);
  const {top} = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const todayVerse = useTodayVerse();
  const {passage, isPinned, hasFailed} = todayVerse;
  // The lists load after the verse is drawn, so launch does not slow as they grow.
  const canLoadLists = useAfterFirstPaint(Boolean(passage) || hasFailed);
  useReadingActivity(Boolean(passage));
  useScrollToTop(scrollRef);

  return (
    <View testID="todayPage" style={[styles.page, {paddingTop: top}]}>
      <View style={styles.skyExtension} />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <VerseHero todayVerse={todayVerse}>
          <TodayHeader>{canLoadLists && <StreakBadge />}</TodayHeader>
        </VerseHero>
        <Column style={styles.cards}>
          <VerseActionBar passage={passage} source="daily" />
          {isPinned && <DailyVerseLink todayVerse={todayVerse} />}
          {canLoadLists && (
            <>
              <QuietTimeCard />
              <ReviewCard />
              {passage && <LearnCard passage={passage} />}
              <TodayPrayerSection />
              <TodayJournalCard />
              {passage && <WriteAboutVerseCard passage={passage} />}
            </>
          )}
        </Column>
      </ScrollView>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    page: {backgroundColor: colors.background, flex: 1},
    // Shows behind the status bar and when the page is pulled past its top.
    skyExtension: {
      backgroundColor: colors.skyTop,
      height: '50%',
      left: 0,
      position: 'absolute',
      right: 0,
      top: 0,
    },
    content: {backgroundColor: colors.background, flexGrow: 1},
    cards: {
      gap: SPACING.md,
      marginTop: -SPACING.xxxl,
      paddingBottom: SPACING.xxl,
    },
  });
}
