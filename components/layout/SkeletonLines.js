import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import {TEXT_STYLES} from '../../styles/typography';

/** Bars in the shape of `lineCount` lines of text that is loading. */
export default function SkeletonLines({lineCount = 3, variant = 'body'}) {
  const styles = useThemedStyles(createStyles);
  const {lineHeight} = TEXT_STYLES[variant];
  const sizeStyle = {
    height: lineHeight * 0.6,
    marginVertical: lineHeight * 0.2,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={translate('states.loading')}>
      {Array.from({length: lineCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.line,
            sizeStyle,
            index === lineCount - 1 && styles.lastLine,
          ]}
        />
      ))}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    line: {
      backgroundColor: colors.text,
      borderRadius: RADII.small,
      opacity: 0.08,
    },
    lastLine: {width: '60%'},
  });
}
