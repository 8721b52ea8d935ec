import {useImperativeHandle, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import Column from '../../components/layout/Column';
import {useJournalPrompt} from '../../data/stores/journalHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import {useVersePicker} from '../LookupPage/useVersePicker';
import EditorToolbar from './EditorToolbar';
import EntryInput from './EntryInput';
import ReferenceBar from './ReferenceBar';
import SaveErrorNotice from './SaveErrorNotice';
import {useEditorInput} from './useEditorInput';
import {useSaveBeforeLeaving} from './useSaveBeforeLeaving';

export default function DraftEditor({ref, draft}) {
  const prompt = useJournalPrompt(draft.localDate);
  const [formatState, setFormatState] = useState(null);
  const {inputProps, insertPassage, runCommand} = useEditorInput(draft);
  const openVersePicker = useVersePicker(insertPassage);
  const finishEditing = useSaveBeforeLeaving(draft);

  useImperativeHandle(ref, () => ({finishEditing}));

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.noticeArea}>
        <Column>
          <SaveErrorNotice draft={draft} style={styles.notice} />
          <ConflictNotice
            type="journalEntry"
            id={draft.localDate}
            style={styles.notice}
          />
        </Column>
      </ScrollView>
      <EntryInput
        {...inputProps}
        placeholder={
          draft.isBackdated
            ? translate('journalEditorPage.pastPlaceholder')
            : prompt
        }
        onChangeState={event => setFormatState(event.nativeEvent)}
      />
      <ReferenceBar draft={draft} />
      <EditorToolbar
        formatState={formatState}
        onCommand={runCommand}
        onInsertVerse={openVersePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  noticeArea: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
  notice: {marginBottom: SPACING.sm},
});
