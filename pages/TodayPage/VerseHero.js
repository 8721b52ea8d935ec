import {StyleSheet, View} from 'react-native';

import Column from '../../components/layout/Column';
import Landscape from '../../components/scenes/Landscape';
import Sky from '../../components/scenes/Sky';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import PassageError from '../ReaderPage/PassageError';
import HeroPassage from './HeroPassage';

/** The result of useTodayVerse on the theme's scene. `children` stand above it. */
export default function VerseHero({todayVerse, style, children}) {
  const theme = useTheme();
  const {passage, isPinned, hasFailed, dailyQuery, selectTranslation} =
    todayVerse;
  return (
    <View style={style}>
      <Sky theme={theme} />
      <Column style={styles.content}>
        {children}
        <AppText variant="overline" style={styles.overline}>
          {translate(
            isPinned ? 'todayPage.pinnedVerse' : 'todayPage.dailyVerse',
          )}
        </AppText>
        {hasFailed ? (
          <PassageError
            title={translate('todayPage.loadFailed')}
            query={dailyQuery}
            onSelectTranslation={selectTranslation}
          />
        ) : (
          <HeroPassage passage={passage} />
        )}
      </Column>
      <View style={styles.landscape}>
        <Landscape theme={theme} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, zIndex: 1},
  overline: {marginBottom: SPACING.sm, marginTop: SPACING.xl},
  // On a tablet the foreground is cropped, to keep the day's cards in view.
  landscape: {marginTop: -SPACING.xl, maxHeight: 300, overflow: 'hidden'},
});
