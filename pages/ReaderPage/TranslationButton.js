import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import {usePopups} from '../../components/popups/PopupContext';
import AppText from '../../components/text/AppText';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

/** A header's translation switch. `onSelect` receives a translation id. */
export default function TranslationButton({translation, onSelect}) {
  const styles = useThemedStyles(createStyles);
  const {bibleSources} = useServices();
  const {showMenu} = usePopups();

  function showTranslations() {
    showMenu({
      title: translate('translationButton.title'),
      items: bibleSources.map(({translation: {id, name}}) => ({
        label: name,
        isSelected: id === translation.id,
        onPress: () => onSelect(id),
      })),
    });
  }

  return (
    <Touchable
      aria-label={translate('translationButton.label', {
        translation: translation.id,
      })}
      onPress={showTranslations}
      style={styles.target}>
      <View style={styles.pill}>
        <AppText variant="gridLabel" color="accent">
          {translation.id}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    target: {justifyContent: 'center', paddingRight: SPACING.md},
    pill: {
      backgroundColor: colors.accentSoft,
      borderRadius: RADII.pill,
      paddingHorizontal: 11,
      paddingVertical: 5,
    },
  });
}
