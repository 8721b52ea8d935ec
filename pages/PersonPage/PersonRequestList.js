import {useMemo} from 'react';

import {useAnswers} from '../../data/stores/prayerHooks';
import {createPersonDetailRows} from '../../logic/prayer/prayerRows';
import PrayerRowList from '../PrayerPage/PrayerRowList';
import PersonSummary from './PersonSummary';

/** One person's open requests, then their answered prayers. */
export default function PersonRequestList({person}) {
  const answers = useAnswers();
  const rows = useMemo(
    () => createPersonDetailRows(person, answers),
    [answers, person],
  );
  return (
    <PrayerRowList rows={rows} header={<PersonSummary person={person} />} />
  );
}
