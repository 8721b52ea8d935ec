import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useTheme, useThemedStyles} from '../../styles/ThemeContext';
import Landscape from '../scenes/Landscape';
import Sky from '../scenes/Sky';
import AppText from '../text/AppText';
import Column from './Column';
import PageFooter from './PageFooter';

/** The app's name on the theme's scene, above a panel with `title` and `children`. */
export default function WelcomeLayout({tagline, title, footer, children}) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.page, {paddingTop: top}]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <Sky theme={theme} />
          <Column style={styles.brand}>
            <AppText role="heading" variant="display" align="center">
              {translate('appName')}
            </AppText>
            {tagline && (
              <AppText variant="subtitle" align="center">
                {tagline}
              </AppText>
            )}
          </Column>
          <Landscape theme={theme} />
        </View>
        <Column style={styles.panel}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {children}
        </Column>
      </ScrollView>
      <PageFooter>{footer}</PageFooter>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    page: {backgroundColor: colors.skyTop, flex: 1},
    content: {flexGrow: 1},
    brand: {flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm},
    panel: {
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      gap: SPACING.md,
      marginTop: -SPACING.xxxl,
      paddingTop: SPACING.xl,
    },
  });
}
