import {useState} from 'react';
import {StyleSheet} from 'react-native';

import HeaderButton from '../../components/buttons/HeaderButton';
import Column from '../../components/layout/Column';
import PageHeader from '../../components/layout/PageHeader';
import ProgressBar from '../../components/layout/ProgressBar';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import PracticeChooser from './PracticeChooser';
import PracticeSession from './PracticeSession';
import PracticeSummary from './PracticeSummary';

/** A session over the verses that `selectVerses()` returns, then its summary. */
export default function PracticeRound({selectVerses}) {
  const [verses, setVerses] = useState(selectVerses);
  const [answers, setAnswers] = useState([]);
  const [isFinished, setIsFinished] = useState(false);
  const finishRound = () => setIsFinished(true);

  function repeatMissedVerses() {
    setVerses(verses.filter((_, index) => answers[index]?.isCorrect === false));
    setAnswers([]);
    setIsFinished(false);
  }

  function renderContent() {
    if (verses.length === 0) {
      return <PracticeChooser />;
    }
    if (isFinished) {
      return (
        <PracticeSummary
          answers={answers}
          onRepeatMissed={repeatMissedVerses}
        />
      );
    }
    return (
      <>
        <Column style={styles.progress}>
          <ProgressBar
            progress={answers.length / verses.length}
            label={translate('practicePage.progress')}
          />
        </Column>
        <PracticeSession
          initialVerses={verses}
          onAnswer={answer => setAnswers([...answers, answer])}
          onFinish={finishRound}
        />
      </>
    );
  }

  return (
    <>
      <PageHeader isModal title={translate('practicePage.title')}>
        {answers.length > 0 && !isFinished && (
          <HeaderButton
            label={translate('practicePage.finish')}
            onPress={finishRound}
          />
        )}
      </PageHeader>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {paddingBottom: SPACING.xs},
});
