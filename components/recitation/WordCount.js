import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {translate} from '../../logic/localization/translate';
import AppText from '../text/AppText';

function WordCount({position, count}) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.count}>
      {translate('recitation.wordCount', {position, count})}
    </AppText>
  );
}

export default memo(WordCount);

const styles = StyleSheet.create({
  count: {flexGrow: 1, flexShrink: 1},
});
