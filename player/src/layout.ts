export const PACKAGE_DIRECTORY = 'package';

/** Returns where the package file `path` is written, relative to the host pages' directory. */
export function getPackageFilePath(path: string): string {
  return `${PACKAGE_DIRECTORY}/${path}`;
}
