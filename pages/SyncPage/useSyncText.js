import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';

/** Returns a function that translates a key of `syncPage` with this platform's cloud name. */
export function useSyncText() {
  const {provider} = useServices().cloudSync;
  const cloudName = translate(`syncPage.cloudNames.${provider}`);
  return (key, values) => translate(`syncPage.${key}`, {cloudName, ...values});
}
