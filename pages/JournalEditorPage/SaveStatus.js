import {StyleSheet, View} from 'react-native';

import {useIsNarrow} from '../../components/layout/useIsNarrow';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

/** Keeps its width while hidden, so that the title does not move during typing. */
export default function SaveStatus({isSaved}) {
  const isNarrow = useIsNarrow();
  const label = translate('journalEditorPage.saved');

  return (
    <View
      accessible={isSaved}
      testID="journalEditorPage.status"
      aria-hidden={!isSaved}
      aria-label={label}
      style={[styles.status, !isSaved && styles.hidden]}>
      {isNarrow ? (
        <Icon name="check" color="textMuted" />
      ) : (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {marginLeft: SPACING.sm},
  hidden: {opacity: 0},
});
