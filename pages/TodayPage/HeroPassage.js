import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import SkeletonLines from '../../components/layout/SkeletonLines';
import AppText from '../../components/text/AppText';
import ReferenceHeading from '../../components/text/ReferenceHeading';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {translate} from '../../logic/localization/translate';
import {truncateAtWord} from '../../logic/text/truncateAtWord';
import {SPACING} from '../../styles/spacing';

const MAX_HERO_LENGTH = 130;
// Every daily verse is shorter. A pinned passage can be a whole chapter.
const MAX_WHOLE_TEXT_LENGTH = 600;
const EXCERPT_LENGTH = 240;

export default function HeroPassage({passage, buttonVariant = 'surface'}) {
  const navigation = useNavigation();
  if (!passage) {
    return <SkeletonLines variant="hero" />;
  }
  const isExcerpt = passage.text.length > MAX_WHOLE_TEXT_LENGTH;
  const text = isExcerpt
    ? truncateAtWord(passage.text, EXCERPT_LENGTH)
    : passage.text;

  return (
    <>
      <View accessible testID="todayPage.verse" style={styles.passage}>
        <AppText variant={text.length > MAX_HERO_LENGTH ? 'heroLong' : 'hero'}>
          {balanceQuotationMarks(text)}
        </AppText>
        <ReferenceHeading
          reference={passage.reference}
          translation={passage.translation}
          translationColor="text"
        />
      </View>
      {isExcerpt && (
        <Button
          isCompact
          variant={buttonVariant}
          label={translate('todayPage.readAll')}
          onPress={() =>
            navigation.navigate('VerseDetail', {passage, source: 'daily'})
          }
          style={styles.readAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  passage: {gap: SPACING.sm},
  readAll: {alignSelf: 'flex-start', marginTop: SPACING.md},
});
