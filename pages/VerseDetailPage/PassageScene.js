import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Landscape from '../../components/scenes/Landscape';
import Sky from '../../components/scenes/Sky';
import AppText from '../../components/text/AppText';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';

const MAX_HERO_LENGTH = 110;
const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

/** The passage on the theme's sky. A long one starts collapsed, so the actions stay near. */
export default function PassageScene({passage}) {
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const {text, translation, isOwnText} = passage;
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View style={styles.scene}>
      <Sky theme={theme} />
      <View style={styles.content}>
        <AppText
          selectable={!isCollapsed}
          variant={text.length > MAX_HERO_LENGTH ? 'heroLong' : 'hero'}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {balanceQuotationMarks(text)}
        </AppText>
        <AppText variant="captionStrong">
          {isOwnText
            ? translate('verseDetailPage.ownTextLabel', {translation})
            : translation}
        </AppText>
        {isCollapsed && (
          <Button
            isCompact
            variant="surface"
            label={translate('verseDetailPage.showAll')}
            onPress={() => setIsExpanded(true)}
            style={styles.button}
          />
        )}
      </View>
      <Landscape theme={theme} style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {borderRadius: RADII.card, overflow: 'hidden'},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
  },
  button: {alignSelf: 'flex-start'},
  landscape: {aspectRatio: 2.8, marginBottom: -1},
});
