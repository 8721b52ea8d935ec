import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import {usePopups} from '../../components/popups/PopupContext';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {MIN_TARGET_SIZE} from '../../styles/spacing';
import {usePrayAction} from './usePrayAction';

export default function PrayForAllButton({name, unprayedRequestIds}) {
  const {showToast} = usePopups();
  const setPrayed = usePrayAction();

  async function prayForAll() {
    if (await setPrayed(unprayedRequestIds, true)) {
      showToast({
        message: translate('prayer.prayedFor', {name}),
        action: {
          label: translate('actions.undo'),
          onPress: () => setPrayed(unprayedRequestIds, false),
        },
      });
    }
  }

  if (unprayedRequestIds.length === 0) {
    return (
      <View style={styles.status}>
        <AppText variant="label" color="accent" align="center">
          {translate('prayer.prayedToday')}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      isCompact
      variant="soft"
      label={translate('prayer.prayForAll')}
      aria-label={translate('prayer.prayForAllOf', {name})}
      onPress={prayForAll}
    />
  );
}

const styles = StyleSheet.create({
  status: {justifyContent: 'center', minHeight: MIN_TARGET_SIZE},
});
