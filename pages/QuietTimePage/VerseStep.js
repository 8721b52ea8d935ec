import {ScrollView, StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Column from '../../components/layout/Column';
import PageFooter from '../../components/layout/PageFooter';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import VerseHero from '../TodayPage/VerseHero';
import {useReadingActivity} from '../TodayPage/useReadingActivity';
import {useTodayVerse} from '../TodayPage/useTodayVerse';
import VerseActionBar from '../VerseDetailPage/VerseActionBar';

export default function VerseStep({onFinish}) {
  const todayVerse = useTodayVerse();
  useReadingActivity(Boolean(todayVerse.passage));

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <VerseHero todayVerse={todayVerse} style={styles.hero} />
        <Column style={styles.actions}>
          <VerseActionBar passage={todayVerse.passage} source="daily" />
        </Column>
      </ScrollView>
      <PageFooter>
        <Button label={translate('actions.continue')} onPress={onFinish} />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: SPACING.lg, paddingTop: SPACING.sm},
  hero: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    flexGrow: 1,
    overflow: 'hidden',
    paddingTop: SPACING.xxl,
  },
  actions: {marginTop: -SPACING.xxxl},
});
