import ListGroup from '../../components/cards/ListGroup';
import {useRecordMap} from '../../data/stores/recordHooks';
import {doVerseRangesOverlap} from '../../logic/bible/doVerseRangesOverlap';
import {translate} from '../../logic/localization/translate';
import {getVisibleRequests} from '../../logic/prayer/prayerRequests';
import VerseRequestRow from './VerseRequestRow';

/** Lists the requests whose verse overlaps `verseRange`, if there are any. */
export default function VerseRequestList({verseRange}) {
  const requestMap = useRecordMap('prayerRequest');
  const answerMap = useRecordMap('prayerAnswer');

  if (!requestMap || !answerMap) {
    return null;
  }
  const requests = getVisibleRequests({requestMap, answerMap}).filter(
    ({passage}) => passage && doVerseRangesOverlap(passage, verseRange),
  );
  if (requests.length === 0) {
    return null;
  }
  return (
    <ListGroup title={translate('prayer.requestsWithVerse')}>
      {requests.map(({id}) => (
        <VerseRequestRow key={id} requestId={id} />
      ))}
    </ListGroup>
  );
}
