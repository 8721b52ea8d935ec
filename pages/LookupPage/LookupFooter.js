import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import PageFooter from '../../components/layout/PageFooter';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {usePassageActions} from '../ReaderPage/usePassageActions';
import SaveButton from './SaveButton';
import {returnPickedPassage} from './useVersePicker';

/** Save to memory, then Insert if a route is waiting for a verse, else Learn. */
export default function LookupFooter({passage, callerRouteKey}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {verseId, savePassage} = usePassageActions(passage, 'lookup');

  function insertPassage() {
    returnPickedPassage(navigation, callerRouteKey, passage);
  }

  async function learnPassage() {
    if (await savePassage()) {
      navigation.replace('Learn', {verseId});
    }
  }

  return (
    <PageFooter>
      <View style={styles.row}>
        {!isLargeText && (
          <SaveButton passage={passage} style={styles.saveButton} />
        )}
        <Button
          label={translate(
            callerRouteKey ? 'lookupPage.insert' : 'verseActions.learn',
          )}
          onPress={callerRouteKey ? insertPassage : learnPassage}
          style={styles.mainButton}
        />
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  saveButton: {flexBasis: 168, flexGrow: 1},
  mainButton: {flexGrow: 2},
});
