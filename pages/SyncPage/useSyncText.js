import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';

export function useCloudName() {
  const {provider} = useServices().cloudSync;
  return translate(`syncPage.cloudNames.${provider}`);
}

/** Returns a function that translates a key of `syncPage` with this platform's cloud name. */
export function useSyncText() {
  const cloudName = useCloudName();
  return (key, values) => translate(`syncPage.${key}`, {cloudName, ...values});
}
