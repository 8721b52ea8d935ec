import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';

import SwipeToDelete from '../../components/cards/SwipeToDelete';
import {useLocalDate} from '../../data/stores/clockStore';
import {useLearnStep} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import {describeDueDate} from '../../logic/memorization/describeDueDate';
import {STEP_COUNT} from '../../logic/memorization/lessons';
import {isDue} from '../../logic/memorization/reviewSchedule';
import VerseRow from './VerseRow';

function describeProgress({status, dueDate}, step, localDate) {
  if (status === 'memorized') {
    return describeDueDate(dueDate, localDate);
  }
  return step
    ? translate('steps.position', {step, stepCount: STEP_COUNT})
    : translate('versesPage.filters.learning');
}

/** A swipe, or the accessibility action `deleteLabel`, calls `onDelete(memoryVerse)`. */
function SavedVerseRow({memoryVerse, deleteLabel, onDelete}) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const step = useLearnStep(memoryVerse.id);
  const isMemorized = memoryVerse.status === 'memorized';
  const caption = describeProgress(memoryVerse, step, localDate);
  const isDeletePending = useRef(false);

  async function deleteVerse() {
    isDeletePending.current = true;
    await onDelete(memoryVerse);
    isDeletePending.current = false;
  }

  // With a mouse, the release that ends a swipe also counts as a press.
  function openDetails() {
    if (!isDeletePending.current) {
      navigation.navigate('VerseDetail', {verseId: memoryVerse.id});
    }
  }

  return (
    <SwipeToDelete onDelete={deleteVerse}>
      <VerseRow
        testID="versesPage.savedVerse"
        passage={memoryVerse}
        isMemorized={isMemorized}
        progress={step ? (step - 1) / STEP_COUNT : 0}
        caption={caption}
        isCaptionEmphasized={isDue(memoryVerse, localDate)}
        accessibilityActions={[{name: 'delete', label: deleteLabel}]}
        onAccessibilityAction={deleteVerse}
        onPress={openDetails}
      />
    </SwipeToDelete>
  );
}

export default memo(SavedVerseRow);
