import {Platform} from 'react-native';
import {addFile, mkdir, resetFiles} from '../../../test/fakes/fakeReactNativeFs';
import {includeDatabaseInBackups, nativeKeyValueStorage} from './nativeKeyValueStorage';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakes/fakeReactNativeFs'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({getMany: jest.fn()}),
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetFiles();
});

if (Platform.OS === 'ios') {
  it.each([
    '/app/Library/Application Support/com.chalkline.app/async-storage/databases/chalkline',
    '/app/Library/Application Support/async-storage/databases/chalkline',
  ])('opens the database, then clears the backup exclusion of %s', async databaseDirectory => {
    nativeKeyValueStorage.getMany.mockImplementation(async () =>
      addFile(`${databaseDirectory}/chalkline.sqlite`),
    );

    await includeDatabaseInBackups();

    expect(mkdir.mock.calls).toEqual([[databaseDirectory, {NSURLIsExcludedFromBackupKey: false}]]);
  });
} else {
  it('changes no directory, since the manifest defines the backup rules', async () => {
    await includeDatabaseInBackups();

    expect(mkdir).not.toHaveBeenCalled();
  });
}
