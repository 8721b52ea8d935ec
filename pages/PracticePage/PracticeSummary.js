import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import CardSegment from '../../components/cards/CardSegment';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import PageFooter from '../../components/layout/PageFooter';
import PageList from '../../components/layout/PageList';
import SceneBanner from '../../components/scenes/SceneBanner';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import AnswerRow from './AnswerRow';
import CountTile from './CountTile';

export default function PracticeSummary({answers, onRepeatMissed}) {
  const navigation = useNavigation();
  const correctCount = answers.filter(answer => answer.isCorrect).length;
  const missedCount = answers.length - correctCount;
  useAnnouncement(
    translate('practicePage.summary.announcement', {correctCount, missedCount}),
  );

  const header = (
    <View style={styles.header}>
      <SceneBanner
        title={translate('practicePage.summary.title', {count: answers.length})}
      />
      <AdaptiveRow gap={SPACING.md}>
        <CountTile
          count={correctCount}
          label={translate('practicePage.gotIt')}
        />
        <CountTile
          count={missedCount}
          label={translate('practicePage.missed')}
        />
      </AdaptiveRow>
      {missedCount > 0 && (
        <Button
          variant="soft"
          icon="replay"
          label={translate('practicePage.summary.repeatMissed', {
            count: missedCount,
          })}
          onPress={onRepeatMissed}
        />
      )}
    </View>
  );

  return (
    <>
      <PageList
        data={answers}
        keyExtractor={answer => answer.verseId}
        ListHeaderComponent={header}
        renderItem={({item: answer, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === answers.length - 1}>
            <AnswerRow answer={answer} />
          </CardSegment>
        )}
      />
      <PageFooter>
        <Button label={translate('actions.done')} onPress={navigation.goBack} />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
