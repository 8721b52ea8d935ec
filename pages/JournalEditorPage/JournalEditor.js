import DraftEditor from './DraftEditor';
import EditorSkeleton from './EditorSkeleton';
import {useJournalDraft} from './useJournalDraft';

/**
 * The editor and its toolbar, as the last child of a `<Page avoidsKeyboard>`.
 * Before unmounting it, await `ref.finishEditing()`, which resolves to false if
 * the text could not be saved and the user chose to keep editing.
 */
export default function JournalEditor({ref, localDate}) {
  const draft = useJournalDraft(localDate);

  return draft ? <DraftEditor ref={ref} draft={draft} /> : <EditorSkeleton />;
}
