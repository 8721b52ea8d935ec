import {useServices} from '../AppContext';
import {useSetting} from '../stores/settings';

/**
 * Returns the source of `translationId`. Without one, as for a user's own
 * translation label, it returns the source chosen in Settings, or the default.
 */
export function useBibleSource(translationId) {
  const {bibleSources} = useServices();
  const preferredId = useSetting('translation');
  const findSource = id =>
    bibleSources.find(source => source.translation.id === id);
  return (
    findSource(translationId) ?? findSource(preferredId) ?? bibleSources[0]
  );
}
