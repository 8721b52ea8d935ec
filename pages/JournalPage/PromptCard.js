import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {useJournalPrompt} from '../../data/stores/journalHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

export default function PromptCard({today, onWrite}) {
  const prompt = useJournalPrompt(today);

  return (
    <Card variant="soft" testID="journalPage.promptCard">
      <AdaptiveRow gap={SPACING.md}>
        <View style={styles.text}>
          <AppText variant="overline" color="accent">
            {translate('dates.today')}
          </AppText>
          <AppText variant="reading">{prompt}</AppText>
        </View>
        <Button
          isCompact
          label={translate('journalPage.write')}
          onPress={onWrite}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flexGrow: 1, flexShrink: 1, gap: SPACING.xs},
});
