// The part of react-native-fs that the adapters use, in memory, with each platform's restrictions.
import path from 'node:path/posix';
import {Platform} from 'react-native';
import {getChildNames, getPathsInTree} from '../../dev/fakes/filePaths';

export const DocumentDirectoryPath = '/app/documents';
export const CachesDirectoryPath = '/app/cache';
export const LibraryDirectoryPath = '/app/Library';
export const ExternalDirectoryPath = '/external/files';
export const ExternalCachesDirectoryPath = '/external/cache';

const files = new Map();
const directories = new Set();

export function resetFiles() {
  files.clear();
  directories.clear();
}

export function addFile(filePath, text = '', mtime = new Date()) {
  files.set(filePath, {text, mtime});
}

/** Returns the text of every file, by path. */
export function getFiles() {
  return Object.fromEntries([...files].map(([filePath, {text}]) => [filePath, text]));
}

async function assertExists(entryPath) {
  if (!(await exists(entryPath))) {
    throw new Error(`No such file or directory: ${entryPath}`);
  }
}

export async function exists(entryPath) {
  return getPathsInTree([...files.keys(), ...directories], entryPath).length > 0;
}

export const mkdir = jest.fn(async directory => {
  directories.add(directory);
});

export async function readDir(directory) {
  await assertExists(directory);
  return getChildNames(files.keys(), directory).map(name => {
    const entryPath = `${directory}/${name}`;
    return {name, path: entryPath, mtime: files.get(entryPath)?.mtime};
  });
}

export async function writeFile(filePath, data, encoding) {
  await assertExists(path.dirname(filePath));
  // Android parses the path as a URI.
  const writtenPath = Platform.OS === 'android' ? unescape(filePath.split(/[#?]/)[0]) : filePath;
  addFile(writtenPath, Buffer.from(data, encoding).toString());
}

export async function moveFile(sourcePath, destinationPath) {
  await assertExists(sourcePath);
  await assertExists(path.dirname(destinationPath));
  if (Platform.OS === 'ios' && files.has(destinationPath)) {
    throw new Error(`File exists: ${destinationPath}`);
  }
  files.set(destinationPath, files.get(sourcePath));
  files.delete(sourcePath);
}

export const unlink = jest.fn(async entryPath => {
  await assertExists(entryPath);
  getPathsInTree(files.keys(), entryPath).forEach(filePath => files.delete(filePath));
  getPathsInTree(directories, entryPath).forEach(directory => directories.delete(directory));
});
