import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../ports';

const database = createAsyncStorage('stormwake');

export const deviceStorage: Storage = {
  get: key => database.getItem(key),
  set: (key, value) => database.setItem(key, value),
  remove: key => database.removeItem(key),
  keys: () => database.getAllKeys(),
};
