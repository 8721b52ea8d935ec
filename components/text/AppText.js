import {Text} from 'react-native';

import {useTheme} from '../../styles/ThemeContext';
import {MAX_FONT_SCALES, TEXT_STYLES} from '../../styles/typography';

/** `variant` is a key of TEXT_STYLES and `color` a theme color token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
