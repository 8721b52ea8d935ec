import {Platform, StyleSheet} from 'react-native';

import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useTheme, useThemedStyles} from '../../styles/ThemeContext';
import {TEXT_STYLES} from '../../styles/typography';

// iOS draws the caret in selectionColor, and lightens the highlight itself.
const SELECTION_ALPHA = Platform.OS === 'ios' ? 'ff' : '40';

/** The input scrolls its own text, which is what keeps the caret in view. */
export default function EntryInput(inputProps) {
  const {RichTextInput} = useServices();
  const {colors} = useTheme();
  const htmlStyle = useThemedStyles(createHtmlStyle);
  const paddingHorizontal = useColumnPadding();

  return (
    <RichTextInput
      testID="journalEditorPage.input"
      aria-label={translate('journalEditorPage.inputLabel')}
      cursorColor={colors.accent}
      selectionColor={`${colors.accent}${SELECTION_ALPHA}`}
      placeholderTextColor={colors.textMuted}
      htmlStyle={htmlStyle}
      style={{...styles.input, color: colors.text, paddingHorizontal}}
      {...inputProps}
    />
  );
}

function createHtmlStyle({colors}) {
  const minorHeading = {bold: true, fontSize: TEXT_STYLES.section.fontSize};
  return {
    h1: {bold: true, fontSize: TEXT_STYLES.headline.fontSize},
    h2: minorHeading,
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    blockquote: {
      borderColor: colors.accent,
      borderWidth: 3,
      color: colors.text,
      gapWidth: SPACING.lg,
    },
    ul: {
      bulletColor: colors.accent,
      bulletSize: 5,
      gapWidth: SPACING.md,
      marginLeft: SPACING.xs,
    },
  };
}

const styles = StyleSheet.create({
  input: {...TEXT_STYLES.reading, flex: 1, paddingVertical: SPACING.md},
});
