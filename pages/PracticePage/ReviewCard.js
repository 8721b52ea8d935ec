import {useNavigation} from '@react-navigation/native';

import ActionCard from '../../components/cards/ActionCard';
import ProgressRing from '../../components/layout/ProgressRing';
import Icon from '../../components/text/Icon';
import {useLocalDate} from '../../data/stores/clockStore';
import {useDueVerses} from '../../data/stores/reviewHooks';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {countCompletedReviews} from '../../logic/memorization/reviewSchedule';
import {estimateReviewMinutes} from '../../logic/memorization/selectPracticeVerses';

/** Today's invitation to the due reviews. It renders nothing when none is due. */
export default function ReviewCard() {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const memoryVerses = useMemoryVerses();
  const dueVerses = useDueVerses();

  if (!dueVerses?.length) {
    return null;
  }
  const completedCount = countCompletedReviews(memoryVerses, localDate);

  return (
    <ActionCard
      testID="todayPage.reviewCard"
      leading={
        <ProgressRing
          progress={completedCount / (completedCount + dueVerses.length)}>
          <Icon name="psychology" size={22} />
        </ProgressRing>
      }
      title={translate('practicePage.card.title', {count: dueVerses.length})}
      subtitle={translate('practicePage.card.duration', {
        count: estimateReviewMinutes(dueVerses),
      })}
      action={{
        variant: 'filled',
        label: translate('practicePage.card.start'),
        'aria-label': translate('practicePage.card.startLabel'),
        onPress: () => navigation.navigate('Practice', {scope: 'due'}),
      }}
    />
  );
}
