import {selectBibleSource} from '../../logic/bible/selectBibleSource';
import {useServices} from '../AppContext';
import {useSetting} from '../stores/settings';

/**
 * Returns the source of `translationId`. Without one, as for a user's own
 * translation label, it returns the source chosen in Settings.
 */
export function useBibleSource(translationId) {
  const {bibleSources} = useServices();
  const preferredId = useSetting('translation');
  return selectBibleSource(bibleSources, translationId, preferredId);
}
