import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import CheckCircle from '../../components/inputs/CheckCircle';
import AppText from '../../components/text/AppText';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import {usePrayCheckbox} from './usePrayCheckbox';

/** An open request. Its text opens the details and its circle prays. */
export default function RequestRow({request}) {
  const navigation = useNavigation();
  const maxLineCount = useIsLargeText() ? 8 : 4;
  const {isPrayed, checkboxProps} = usePrayCheckbox(request);

  return (
    <View testID="prayerPage.requestRow">
      <View style={styles.row}>
        <Touchable
          aria-label={request.text}
          onPress={() =>
            navigation.navigate('PrayerRequest', {requestId: request.id})
          }
          style={styles.text}>
          <AppText numberOfLines={maxLineCount}>{request.text}</AppText>
          {request.passage && (
            <AppText variant="captionStrong" color="accent">
              {request.passage.reference}
            </AppText>
          )}
        </Touchable>
        <Touchable {...checkboxProps} style={styles.checkbox}>
          <CheckCircle key={request.id} isChecked={isPrayed} />
        </Touchable>
      </View>
      <ConflictNotice
        type="prayerRequest"
        id={request.id}
        style={styles.notice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minHeight: 54},
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  checkbox: {justifyContent: 'center', paddingHorizontal: SPACING.lg},
  notice: {marginBottom: SPACING.md, marginHorizontal: SPACING.lg},
});
