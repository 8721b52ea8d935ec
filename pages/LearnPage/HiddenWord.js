import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Blank from '../../components/recitation/Blank';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {joinWords} from '../../logic/memorization/splitWords';

/** A blank that shows its word when it is tapped, and hides it again on the next tap. */
export default function HiddenWord({word, variant}) {
  const [isShown, setIsShown] = useState(false);
  useAnnouncement(isShown && word.text);

  return (
    <Touchable
      aria-label={isShown ? word.text : translate('learnPage.hiddenWord')}
      aria-expanded={isShown}
      onPress={() => setIsShown(!isShown)}
      style={styles.target}>
      {isShown ? (
        <AppText variant={variant} color="accent" align="center">
          {joinWords([word])}
        </AppText>
      ) : (
        <Blank word={word} variant={variant} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
});
