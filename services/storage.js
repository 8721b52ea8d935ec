import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function createStorage() {
  return {
    // Android's backup rules include this instance by name.
    records: createAsyncStorage('records'),
    cache: createAsyncStorage('cache'),
    deviceState: createAsyncStorage('deviceState'),
  };
}
