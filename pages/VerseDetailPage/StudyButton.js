import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import {useLearnStep} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {useStartLearning} from './useStartLearning';

/** Practice for a memorized verse, else Learn. */
export default function StudyButton({passage, memoryVerse, source}) {
  const navigation = useNavigation();
  const startLearning = useStartLearning(passage, source);
  const step = useLearnStep(memoryVerse?.id);
  const isLargeText = useIsLargeText();
  const learnKey = step
    ? 'verseDetailPage.continueLearning'
    : 'verseDetailPage.learn';

  if (memoryVerse?.status === 'memorized') {
    return (
      <Button
        icon="psychology"
        label={translate('versesPage.practice')}
        onPress={() =>
          navigation.navigate('Practice', {verseId: memoryVerse.id})
        }
      />
    );
  }
  return (
    <Button
      icon="school"
      label={translate(isLargeText ? 'verseActions.learn' : learnKey)}
      onPress={startLearning}
    />
  );
}
