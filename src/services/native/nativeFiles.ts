import {exists, readDir, unlink, type ReadDirItem} from 'react-native-fs';

const FILE_SCHEME = 'file://';

export function stripFileScheme(pathOrUri: string): string {
  return pathOrUri.replace(FILE_SCHEME, '');
}

export function encodeFileUri(absolutePath: string): string {
  // encodeURI would leave "#" and "?", which end the path of a URI.
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(uri: string): string {
  return decodeURIComponent(stripFileScheme(uri));
}

// On Android, react-native-fs rejects a missing path with no error code, so these two check first.

export async function readDirectoryIfExists(absolutePath: string): Promise<ReadDirItem[]> {
  return (await exists(absolutePath)) ? readDir(absolutePath) : [];
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
