import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import AppText from '../text/AppText';
import {useAttempt} from './AttemptContext';
import HelpButtons from './HelpButtons';

export default function AttemptControls({onReveal}) {
  const {words, attempt, showHint} = useAttempt();
  return (
    <>
      <AppText variant="caption" color="textMuted" style={styles.count}>
        {translate('recitation.wordCount', {
          position: attempt.position,
          count: words.length,
        })}
      </AppText>
      <HelpButtons onReveal={onReveal} onHint={showHint} />
    </>
  );
}

const styles = StyleSheet.create({
  count: {flexGrow: 1, flexShrink: 1},
});
