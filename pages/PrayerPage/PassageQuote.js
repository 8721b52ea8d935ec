import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {createPassageQuote} from '../../logic/journal/quotes';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function PassageQuote({passage}) {
  const styles = useThemedStyles(createStyles);
  const {text, caption} = createPassageQuote(passage);
  return (
    <View style={styles.quote}>
      <AppText variant="excerpt">{text}</AppText>
      <AppText variant="captionStrong" color="accent">
        {caption}
      </AppText>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    quote: {
      borderLeftColor: colors.accent,
      borderLeftWidth: 3,
      gap: SPACING.xs,
      marginVertical: SPACING.xs,
      paddingLeft: SPACING.md,
    },
  });
}
