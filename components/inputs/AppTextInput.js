import {StyleSheet, TextInput} from 'react-native';

import {MIN_TARGET_SIZE} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import {MAX_FONT_SCALES, TEXT_STYLES} from '../../styles/typography';

/** A TextInput with the theme's text, caret and keyboard, and no frame. */
export default function AppTextInput({variant = 'body', style, ...inputProps}) {
  const {colors, colorScheme} = useTheme();
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const {lineHeight, ...fontStyle} = TEXT_STYLES[variant];
  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      selectionColor={`${colors.accent}80`}
      selectionHandleColor={colors.accent}
      style={[
        styles.input,
        fontStyle,
        inputProps.multiline && {lineHeight},
        {color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE},
});
