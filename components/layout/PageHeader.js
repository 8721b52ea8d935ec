import {useNavigation} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {useColumnPadding, useIsLargeText} from '../../styles/layoutHooks';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';
import IconButton from '../buttons/IconButton';
import AppText from '../text/AppText';

const BACK_ICON =
  Platform.OS === 'android' ? 'arrow-back' : 'arrow-back-ios-new';
// Aligns the icon's glyph, not its tap target, with the screen margin.
const ICON_INSET = 12;

/** Back, or Close with `isModal`, then the title. `children` stand at the end. */
export default function PageHeader({title, isModal = false, children}) {
  const navigation = useNavigation();
  const paddingHorizontal = useColumnPadding() - ICON_INSET;
  // Equal sides center the title. Large text needs that width for the title.
  const sideStyle = {minWidth: (useIsLargeText() ? 1 : 1.6) * MIN_TARGET_SIZE};
  return (
    <View style={[styles.header, {paddingHorizontal}]}>
      <View style={[styles.leading, sideStyle]}>
        <IconButton
          icon={isModal ? 'close' : BACK_ICON}
          label={translate(isModal ? 'actions.close' : 'actions.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="barTitle"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.trailing, sideStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 60,
    paddingVertical: SPACING.xs,
  },
  leading: {flexDirection: 'row'},
  title: {flex: 1},
  trailing: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
