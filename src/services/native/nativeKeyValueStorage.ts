import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../AppServices';

/** A named database, because only there is setMany atomic on iOS. */
export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('chalkline');
}
