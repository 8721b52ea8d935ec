import {StyleSheet, View} from 'react-native';

import SkeletonLines from '../../components/layout/SkeletonLines';
import AppText from '../../components/text/AppText';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {SPACING} from '../../styles/spacing';

const MAX_HERO_LENGTH = 130;

export default function HeroPassage({passage}) {
  if (!passage) {
    return <SkeletonLines variant="hero" />;
  }
  return (
    <View accessible testID="todayPage.verse" style={styles.passage}>
      <AppText
        variant={passage.text.length > MAX_HERO_LENGTH ? 'heroLong' : 'hero'}>
        {balanceQuotationMarks(passage.text)}
      </AppText>
      <AppText variant="caption">
        <AppText variant="bodyStrong">{passage.reference}</AppText>
        {` · ${passage.translation}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: {gap: SPACING.sm},
});
