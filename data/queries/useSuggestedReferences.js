import {useQuery} from '@tanstack/react-query';

import {validateReferences} from '../../logic/topics/validateReferences';
import {useServices} from '../AppContext';

const DEBOUNCE_MS = 600;

/** Returns a react-query result whose data is TopicAI's valid references for `text`. */
export function useSuggestedReferences(text) {
  const {topicAI} = useServices();

  // The model cannot be interrupted, so it starts only after typing pauses.
  // react-query aborts `signal` when `text` changes.
  async function fetchReferences({signal}) {
    await new Promise(resolve => setTimeout(resolve, DEBOUNCE_MS));
    const suggestions = signal.aborted
      ? []
      : await topicAI.suggestReferences(text);
    return suggestions === 'unavailable' ? [] : validateReferences(suggestions);
  }

  return useQuery({
    queryKey: ['suggestedReferences', text],
    queryFn: fetchReferences,
  });
}
