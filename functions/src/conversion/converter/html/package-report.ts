import { type PackageReport, truncateText } from '@deckroam/domain';

import type { FileReferences } from './references';

const MAXIMUM_ITEM_COUNT = 20;
const MAXIMUM_ITEM_LENGTH = 200;

/** Lists the files that `startPaths` use, directly or not, in breadth-first order. */
export function listReachablePaths(
  startPaths: string[],
  referencesByPath: Map<string, FileReferences>,
  role: 'resources' | 'links',
): Set<string> {
  const paths = new Set(startPaths);
  for (const path of paths) {
    for (const target of referencesByPath.get(path)?.[role] ?? []) {
      if (target.kind === 'file') paths.add(target.path);
    }
  }
  return paths;
}

/** Resources precede links, so that a blocked script is never omitted in favour of a link. */
export function createReport(files: FileReferences[], packageProblems: string[]): PackageReport {
  const targets = [
    ...files.flatMap((file) => file.resources),
    ...files.flatMap((file) => file.links),
  ];
  let omittedCount = 0;
  function limitItems(items: string[]): string[] {
    const uniqueItems = [...new Set(items.map((item) => truncateText(item, MAXIMUM_ITEM_LENGTH)))];
    omittedCount += Math.max(0, uniqueItems.length - MAXIMUM_ITEM_COUNT);
    return uniqueItems.slice(0, MAXIMUM_ITEM_COUNT);
  }
  return {
    remoteUrls: limitItems(
      targets.flatMap((target) => (target.kind === 'remote' ? target.url : [])),
    ),
    missingFiles: limitItems(
      targets.flatMap((target) => (target.kind === 'missing' ? target.path : [])),
    ),
    problems: limitItems([...files.flatMap((file) => file.problems), ...packageProblems]),
    omittedCount,
  };
}

export function formatWarnings(report: PackageReport): string[] {
  return [
    ...report.remoteUrls.map((url) => `${url} will be blocked, because slides run offline.`),
    ...report.missingFiles.map((path) => `${path} is missing from the package.`),
    ...report.problems,
    ...(report.omittedCount > 0 ? [`And ${report.omittedCount} more.`] : []),
  ];
}
