import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import AppText from '../text/AppText';
import {useAttempt} from './AttemptContext';
import {useDeferredPosition} from './attemptStore';

export default function WordCount() {
  const {words, attemptStore} = useAttempt();
  const position = useDeferredPosition(attemptStore);
  return (
    <AppText variant="caption" color="textMuted" style={styles.count}>
      {translate('recitation.wordCount', {position, count: words.length})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: {flexGrow: 1, flexShrink: 1},
});
