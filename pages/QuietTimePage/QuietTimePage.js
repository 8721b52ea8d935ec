import {useState} from 'react';

import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useLocalDate} from '../../data/stores/clockStore';
import {usePrayNowQueue} from '../../data/stores/prayerHooks';
import {useRecord} from '../../data/stores/recordHooks';
import {useDueVerses} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import QuietTimeSession from './QuietTimeSession';
import QuietTimeSkeleton from './QuietTimeSkeleton';

export default function QuietTimePage() {
  // A quiet time that runs past midnight stays on the date on which it began.
  const [localDate] = useState(useLocalDate());
  const dueVerses = useDueVerses();
  const people = usePrayNowQueue();
  const journalEntry = useRecord('journalEntry', localDate);
  const isLoaded = dueVerses && people && journalEntry !== undefined;

  return (
    <Page avoidsKeyboard testID="quietTimePage">
      {isLoaded ? (
        <QuietTimeSession
          localDate={localDate}
          dueVerses={dueVerses}
          workload={{
            dueVerseCount: dueVerses.length,
            personCount: people.length,
            hasJournalEntry: journalEntry !== null,
          }}
        />
      ) : (
        <>
          <PageHeader isModal title={translate('quietTimePage.title')} />
          <QuietTimeSkeleton />
        </>
      )}
    </Page>
  );
}
