import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import {getTheme, THEME_IDS} from '../../styles/themes';
import ThemeSwatch from './ThemeSwatch';

export default function ThemeGrid({selectedThemeId, onSelect}) {
  const {colorScheme} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={styles.grid}>
      {THEME_IDS.map(themeId => (
        <ThemeSwatch
          key={themeId}
          theme={getTheme(themeId, colorScheme)}
          aspectRatio={isLargeText ? 2.3 : undefined}
          isSelected={themeId === selectedThemeId}
          onPress={() => onSelect(themeId)}
          style={isLargeText ? styles.fullWidth : styles.quarterWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    rowGap: SPACING.sm,
  },
  quarterWidth: {width: '25%'},
  fullWidth: {width: '100%'},
});
