import { createHash } from 'node:crypto';
import fs from 'node:fs';

// The functions of react-native-blob-util that the adapters call, on Node's file system.

export const hash = jest.fn(async (path, algorithm) =>
  createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
);

export const cp = jest.fn(async (sourcePath, targetPath) =>
  fs.copyFileSync(sourcePath, targetPath),
);
