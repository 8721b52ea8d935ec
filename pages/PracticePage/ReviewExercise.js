import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import GradeCard from '../../components/recitation/GradeCard';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {hasWords} from '../../logic/memorization/splitWords';
import {SPACING} from '../../styles/spacing';
import AnswerButtons from './AnswerButtons';
import RevealedText from './RevealedText';
import {useInputMode} from './useInputMode';

/** One verse from prompt to answer. It calls `onAnswer({isCorrect, grade})`. */
export default function ReviewExercise({memoryVerse, positionLabel, onAnswer}) {
  const {Exercise, draftRef, inputModeControl} = useInputMode();
  const [grade, setGrade] = useState(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const text = balanceQuotationMarks(memoryVerse.text);
  useAnnouncement(`${positionLabel}. ${memoryVerse.reference}`);

  const heading = (
    <View style={styles.heading}>
      <AppText variant="overline" color="textMuted">
        {`${positionLabel} · ${memoryVerse.translation}`}
      </AppText>
      <AppText
        role="heading"
        variant="headline"
        testID="practicePage.reference">
        {memoryVerse.reference}
      </AppText>
    </View>
  );

  if (grade || isRevealed || !hasWords(text)) {
    return (
      <ExerciseLayout
        actions={
          <AnswerButtons
            grade={grade}
            onAnswer={isCorrect => onAnswer({isCorrect, grade})}
          />
        }>
        {heading}
        {grade ? <GradeCard grade={grade} /> : <RevealedText text={text} />}
      </ExerciseLayout>
    );
  }
  return (
    <Exercise
      draftRef={draftRef}
      text={text}
      header={
        <View style={styles.header}>
          {inputModeControl}
          {heading}
        </View>
      }
      onReveal={() => setIsRevealed(true)}
      onComplete={setGrade}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.sm, paddingTop: SPACING.sm},
  heading: {gap: 2, paddingTop: SPACING.sm},
});
