import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {countVersesByStatus} from '../../logic/verses/verseLists';
import {SPACING} from '../../styles/spacing';

export default function PracticeBanner({title, memoryVerses, onPractice}) {
  const countsKey = useIsNarrow()
    ? 'versesPage.statusCountLines'
    : 'versesPage.statusCounts';

  return (
    <Card variant="accent" style={styles.card}>
      <AdaptiveRow gap={SPACING.md}>
        <View style={styles.text}>
          <AppText role="heading" variant="headline" color="onAccent">
            {title}
          </AppText>
          <AppText variant="caption" color="onAccent">
            {translate(countsKey, countVersesByStatus(memoryVerses))}
          </AppText>
        </View>
        <Button
          isCompact
          variant="surface"
          label={translate('versesPage.practice')}
          onPress={onPractice}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.xl},
  text: {flexGrow: 1, flexShrink: 1},
});
