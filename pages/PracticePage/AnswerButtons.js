import ButtonRow from '../../components/recitation/ButtonRow';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {isPassingGrade} from '../../logic/memorization/grades';

/** The grade, if there is one, suggests an answer; the user decides. */
export default function AnswerButtons({grade, onAnswer}) {
  const suggestsCorrect = !grade || isPassingGrade(grade);
  const suggestionKey = suggestsCorrect
    ? 'practicePage.suggestGotIt'
    : 'practicePage.suggestMissed';

  function createButton(isCorrect) {
    return {
      icon: isCorrect ? 'check' : 'replay',
      label: translate(
        isCorrect ? 'practicePage.gotIt' : 'practicePage.missed',
      ),
      variant: isCorrect === suggestsCorrect ? 'filled' : 'soft',
      onPress: () => onAnswer(isCorrect),
    };
  }

  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {translate(grade ? suggestionKey : 'practicePage.question')}
      </AppText>
      <ButtonRow buttons={[createButton(false), createButton(true)]} />
    </>
  );
}
