import {useNavigation} from '@react-navigation/native';

import ActionCard from '../../components/cards/ActionCard';
import SkeletonCards from '../../components/layout/SkeletonCards';
import IconTile from '../../components/text/IconTile';
import {useLocalDate} from '../../data/stores/clockStore';
import {useJournalPrompt} from '../../data/stores/journalHooks';
import {useRecord} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';
import MilestoneBadge from './MilestoneBadge';
import {useMilestone} from './useMilestone';

function getCardContent({journalEntry, milestone, prompt}) {
  if (journalEntry && milestone) {
    const {title, message} = milestone;
    return {leading: <MilestoneBadge />, title, subtitle: message};
  }
  return {
    leading: <IconTile name={journalEntry ? 'check' : 'edit-note'} size={46} />,
    title: translate('todayJournalCard.title'),
    subtitle: journalEntry ? translate('todayJournalCard.written') : prompt,
  };
}

export default function TodayJournalCard() {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const journalEntry = useRecord('journalEntry', localDate);
  const prompt = useJournalPrompt(localDate);
  const milestone = useMilestone(localDate);

  if (journalEntry === undefined) {
    return <SkeletonCards cardCount={1} lineCount={2} />;
  }
  const actionName = journalEntry ? 'open' : 'write';
  return (
    <ActionCard
      testID="todayPage.journalCard"
      {...getCardContent({journalEntry, milestone, prompt})}
      action={{
        label: translate(`todayJournalCard.${actionName}.label`),
        'aria-label': translate(`todayJournalCard.${actionName}.spokenLabel`),
        onPress: () => navigation.navigate('JournalEditor', {localDate}),
      }}
    />
  );
}
