import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {exists, LibraryDirectoryPath, mkdir, readDir} from 'react-native-fs';
import type {KeyValueStorage} from '../AppServices';

const DATABASE_NAME = 'chalkline';

/** A named database, because only there is setMany atomic on iOS. */
export const nativeKeyValueStorage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);

/**
 * AsyncStorage excludes its directory from iOS backups whenever it opens the database, so a restored
 * phone would have the photos but no projects. This reverts the exclusion.
 */
export async function includeDatabaseInBackups(): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  // The first operation opens the database.
  await nativeKeyValueStorage.getMany([]);

  // AsyncStorage documents Application Support as its root, but its source adds the bundle id.
  const supportDirectory = `${LibraryDirectoryPath}/Application Support`;
  const childPaths = (await readDir(supportDirectory)).map(entry => entry.path);
  for (const rootDirectory of [supportDirectory, ...childPaths]) {
    const databaseDirectory = `${rootDirectory}/async-storage/databases/${DATABASE_NAME}`;
    if (await exists(databaseDirectory)) {
      await mkdir(databaseDirectory, {NSURLIsExcludedFromBackupKey: false});
    }
  }
}
