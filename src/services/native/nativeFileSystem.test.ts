import {addFile, getFiles, resetFiles, unlink} from '../../../test/fakes/fakeReactNativeFs';
import {deleteExpiredExports, nativeFileSystem} from './nativeFileSystem';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakes/fakeReactNativeFs'));

const HOUR_MS = 3_600_000;

beforeEach(resetFiles);

describe('document files', () => {
  it('resolves a relative path to a file URI', () => {
    expect(nativeFileSystem.getFileUri('media/a.jpg')).toBe('file:///app/documents/media/a.jpg');
  });

  it('writes base64 data into a missing directory', async () => {
    await nativeFileSystem.writeFile('media/item/a.jpg', 'cGhvdG8=');

    expect(getFiles()).toEqual({'/app/documents/media/item/a.jpg': 'photo'});
  });

  it('moves the file of a percent-encoded URI into a missing directory', async () => {
    addFile('/tmp/Küche 1.jpg', 'photo');

    await nativeFileSystem.importFile('file:///tmp/K%C3%BCche%201.jpg', 'media/item/a.jpg');

    expect(getFiles()).toEqual({'/app/documents/media/item/a.jpg': 'photo'});
  });

  it('lists the entry names of a directory', async () => {
    addFile('/app/documents/media/first/a.jpg');
    addFile('/app/documents/media/second/b.jpg');

    expect(await nativeFileSystem.listDirectory('media')).toEqual(['first', 'second']);
  });

  it('lists no entries for a missing directory', async () => {
    expect(await nativeFileSystem.listDirectory('media')).toEqual([]);
  });

  it('deletes a directory tree', async () => {
    addFile('/app/documents/media/first/a.jpg');
    addFile('/app/documents/media/second/b.jpg');

    await nativeFileSystem.deletePath('media/first');

    expect(Object.keys(getFiles())).toEqual(['/app/documents/media/second/b.jpg']);
  });

  it('resolves when the path to delete is missing', async () => {
    await expect(nativeFileSystem.deletePath('media/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be deleted', async () => {
    addFile('/app/documents/media/a.jpg');
    unlink.mockRejectedValueOnce(new Error('EIO'));

    await expect(nativeFileSystem.deletePath('media/a.jpg')).rejects.toThrow('EIO');
  });
});

describe('export files', () => {
  it.each(['Flat #2 - Hall.csv', '50%25 done?.csv', 'Łódź - 厨房.csv'])(
    'writes %s under exactly that name',
    async fileName => {
      await nativeFileSystem.writeCacheFile(fileName, '12 m²', 'utf8');

      expect(getFiles()).toEqual({[`/app/cache/exports/${fileName}`]: '12 m²'});
    },
  );

  it('returns a percent-encoded URI', async () => {
    const uri = await nativeFileSystem.writeCacheFile('Café #2 50%.pdf', 'cGRm', 'base64');

    expect(uri).toBe('file:///app/cache/exports/Caf%C3%A9%20%232%2050%25.pdf');
  });

  it('replaces an export of the same name', async () => {
    addFile('/app/cache/exports/Hall.csv', 'old');

    await nativeFileSystem.writeCacheFile('Hall.csv', 'new', 'utf8');

    expect(getFiles()).toEqual({'/app/cache/exports/Hall.csv': 'new'});
  });

  it('deletes only the exports older than 24 hours', async () => {
    addFile('/app/cache/exports/Expired.pdf', '', new Date(Date.now() - 25 * HOUR_MS));
    addFile('/app/cache/exports/Recent.pdf', '', new Date(Date.now() - 23 * HOUR_MS));

    await deleteExpiredExports();

    expect(Object.keys(getFiles())).toEqual(['/app/cache/exports/Recent.pdf']);
  });
});
