import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useThemedStyles} from '../../styles/ThemeContext';
import KeyboardAvoidingArea from './KeyboardAvoidingArea';

/** The root of a screen. With `avoidsKeyboard` it ends at the keyboard's top. */
export default function Page({avoidsKeyboard = false, testID, children}) {
  const styles = useThemedStyles(createStyles);
  const {top} = useSafeAreaInsets();
  const Container = avoidsKeyboard ? KeyboardAvoidingArea : View;
  return (
    <Container testID={testID} style={[styles.page, {paddingTop: top}]}>
      {children}
    </Container>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    page: {backgroundColor: colors.background, flex: 1},
  });
}
