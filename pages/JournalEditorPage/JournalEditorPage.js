import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useLocalDate} from '../../data/stores/clockStore';
import {getYear} from '../../logic/dates/calendar';
import {formatDate} from '../../logic/dates/formatDates';
import {createPassageQuote} from '../../logic/journal/quotes';
import DraftEditor from './DraftEditor';
import EditorActions from './EditorActions';
import EditorSkeleton from './EditorSkeleton';
import {useJournalDraft} from './useJournalDraft';

export default function JournalEditorPage({route}) {
  const today = useLocalDate();
  const {localDate = today, passage, quote} = route.params ?? {};
  const draft = useJournalDraft(
    localDate,
    passage ? createPassageQuote(passage) : quote,
  );
  const entryDate = draft?.localDate ?? localDate;
  const titleFormat =
    getYear(entryDate) === getYear(today) ? 'weekdayMonthDay' : 'longDate';

  return (
    <Page avoidsKeyboard testID="journalEditorPage">
      <PageHeader title={formatDate(entryDate, titleFormat)}>
        {draft && <EditorActions draft={draft} />}
      </PageHeader>
      {draft ? <DraftEditor draft={draft} /> : <EditorSkeleton />}
    </Page>
  );
}
