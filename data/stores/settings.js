import {useSyncExternalStore} from 'react';

import {DEFAULT_SETTINGS} from '../../logic/settings/defaultSettings';
import {useStores} from '../AppContext';

export function loadSettings(recordStore) {
  return recordStore.loadRecords('setting', Object.keys(DEFAULT_SETTINGS));
}

export function getSetting({recordStore}, name) {
  return (
    recordStore.getRecord('setting', name)?.value ?? DEFAULT_SETTINGS[name]
  );
}

export function useSetting(name) {
  const stores = useStores();
  return useSyncExternalStore(stores.recordStore.subscribe, () =>
    getSetting(stores, name),
  );
}

export function createSettingEdit(name, value) {
  return {type: 'setting', id: name, fields: {value}};
}

export function saveSetting({recordStore}, name, value) {
  return recordStore.writeRecords([createSettingEdit(name, value)]);
}
