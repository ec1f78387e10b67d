/** Returns the members of `filePaths` that are `rootPath` or lie below it. */
export function getPathsInTree(filePaths: Iterable<string>, rootPath: string): string[] {
  return [...filePaths].filter(path => path === rootPath || path.startsWith(`${rootPath}/`));
}

/** Returns the names of the files and directories directly inside `directory`. */
export function getChildNames(filePaths: Iterable<string>, directory: string): string[] {
  const names = getPathsInTree(filePaths, directory).map(
    path => path.slice(directory.length + 1).split('/')[0],
  );
  return [...new Set(names)];
}
