import {createStore, useStore} from 'zustand';

import {useStores} from '../AppContext';
import {createTaskQueue} from '../storage/createTaskQueue';

const KEY_PREFIX = 'deviceValue:';

export function serializeDeviceValues(valuesByName) {
  return Object.fromEntries(
    Object.entries(valuesByName).map(([name, value]) => [
      KEY_PREFIX + name,
      JSON.stringify(value),
    ]),
  );
}

async function readDeviceValues(storage) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const jsonByKey = await storage.getMany(keys);
  return Object.fromEntries(
    keys.map(key => [key.slice(KEY_PREFIX.length), JSON.parse(jsonByKey[key])]),
  );
}

/** Small JSON values that stay on this device. An unset value is undefined. */
export async function createDeviceStore(storage) {
  const initialValues = await readDeviceValues(storage);
  const store = createStore(() => initialValues);
  const enqueueTask = createTaskQueue();

  // The state changes first, so that a control responds at once and
  // consecutive updates of one value build on each other.
  async function updateValues(valuesByName, writeToStorage) {
    const previousValues = Object.fromEntries(
      Object.keys(valuesByName).map(name => [name, store.getState()[name]]),
    );
    store.setState(valuesByName);
    try {
      await enqueueTask(writeToStorage);
    } catch (error) {
      store.setState(previousValues);
      throw error;
    }
  }

  return {
    ...store,
    getValue: name => store.getState()[name],
    saveValue: (name, value) =>
      updateValues({[name]: value}, () =>
        storage.setMany(serializeDeviceValues({[name]: value})),
      ),
    clearValues: names =>
      updateValues(
        Object.fromEntries(names.map(name => [name, undefined])),
        () => storage.removeMany(names.map(name => KEY_PREFIX + name)),
      ),
  };
}

export function useDeviceValue(name) {
  return useStore(useStores().deviceStore, values => values[name]);
}
