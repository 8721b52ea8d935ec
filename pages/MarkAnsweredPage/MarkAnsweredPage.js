import {useBaseRecord} from '../../data/stores/useBaseRecord';
import {isLiveRecord} from '../../logic/records/recordFields';
import AnswerSheet from './AnswerSheet';

export default function MarkAnsweredPage({route}) {
  const {requestId} = route.params;
  const request = useBaseRecord('prayerRequest', requestId);
  const answer = useBaseRecord('prayerAnswer', requestId);

  if (!request || answer === undefined) {
    return null;
  }
  return (
    <AnswerSheet
      request={request}
      baseRecord={isLiveRecord(answer) ? answer : null}
    />
  );
}
