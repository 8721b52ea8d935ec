import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import {useLearnStep} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import {usePassageActions} from './usePassageActions';

/** Practice for a memorized verse, else Learn. */
export default function StudyButton({passage, memoryVerse, source}) {
  const navigation = useNavigation();
  const {learnVerse} = usePassageActions(passage, source);
  const step = useLearnStep(memoryVerse?.id);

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
      label={translate(
        step ? 'verseDetailPage.continueLearning' : 'verseDetailPage.learn',
      )}
      onPress={learnVerse}
    />
  );
}
