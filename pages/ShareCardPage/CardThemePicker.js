import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import ThemeSwatch from '../../components/inputs/ThemeSwatch';
import {translate} from '../../logic/localization/translate';
import {getTheme, THEME_IDS} from '../../styles/themes';
import ScrollingRow from './ScrollingRow';

const SWATCH_WIDTH = 68;
const COLOR_SCHEMES = ['dark', 'light'];

export default function CardThemePicker({theme, onChange}) {
  const scrollViewRef = useRef(null);

  function scrollToSelectedTheme() {
    const x = Math.max(0, THEME_IDS.indexOf(theme.id) - 2) * SWATCH_WIDTH;
    scrollViewRef.current.scrollTo({x, animated: false});
  }

  return (
    <>
      <ScrollingRow
        ref={scrollViewRef}
        role="radiogroup"
        onContentSizeChange={scrollToSelectedTheme}>
        {THEME_IDS.map(themeId => {
          const swatchTheme = getTheme(themeId, theme.colorScheme);
          return (
            <ThemeSwatch
              key={themeId}
              theme={swatchTheme}
              isSelected={themeId === theme.id}
              showsName={false}
              onPress={() => onChange(swatchTheme)}
              style={styles.swatch}
            />
          );
        })}
      </ScrollingRow>
      <SegmentedControl
        options={COLOR_SCHEMES.map(value => ({
          value,
          label: translate(`shareCardPage.${value}`),
        }))}
        value={theme.colorScheme}
        onChange={colorScheme => onChange(getTheme(theme.id, colorScheme))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {width: SWATCH_WIDTH},
});
