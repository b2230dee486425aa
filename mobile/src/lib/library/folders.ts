export interface Folder {
  name: string;
  documentCount: number;
}

/** Lists, by name, the folders that hold at least one item. */
export function listFolders(items: { folder: string }[]): Folder[] {
  const counts = new Map<string, number>();
  for (const { folder } of items) {
    if (folder !== '') counts.set(folder, (counts.get(folder) ?? 0) + 1);
  }
  return [...counts]
    .map(([name, documentCount]) => ({ name, documentCount }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns the existing name that differs from `name` only in case, or else `name`. */
export function resolveFolderName(name: string, existingNames: string[]): string {
  if (existingNames.includes(name)) return name;
  return existingNames.find((existing) => existing.toLowerCase() === name.toLowerCase()) ?? name;
}
