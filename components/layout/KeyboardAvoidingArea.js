import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export default function KeyboardAvoidingArea({style, ...viewProps}) {
  // The keyboard covers the bottom inset, which the content already pads.
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.area, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
});
