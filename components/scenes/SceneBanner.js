import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import AppText from '../text/AppText';
import Landscape from './Landscape';
import Sky from './Sky';

const MAX_LARGE_TITLE_LENGTH = 24;

/** A title on the theme's sky, above a strip of its landscape. */
export default function SceneBanner({overline, title, caption}) {
  const theme = useTheme();
  return (
    <View style={styles.banner}>
      <Sky theme={theme} />
      <View style={styles.text}>
        {Boolean(overline) && <AppText variant="overline">{overline}</AppText>}
        <AppText
          role="heading"
          variant={
            title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'
          }>
          {title}
        </AppText>
        {Boolean(caption) && <AppText variant="label">{caption}</AppText>}
      </View>
      <Landscape theme={theme} style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADII.card, overflow: 'hidden'},
  text: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
  },
  // Crops the foreground, which would push the requests off a small screen.
  landscape: {aspectRatio: 3, marginBottom: -1},
});
