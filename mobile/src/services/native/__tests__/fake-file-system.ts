import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// expo-file-system's classes on a temporary directory, with the native modules' preconditions.

class Entry {
  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = path.basename(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isDirectory();
  }

  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isFile();
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  async text() {
    return fs.readFileSync(this.uri, 'utf8');
  }

  write(content) {
    fs.writeFileSync(this.uri, content);
  }

  async copy(target, options) {
    if (target.exists && !options?.overwrite) throw new Error('Destination already exists');
    fs.copyFileSync(this.uri, target.uri);
  }

  async move(target, { overwrite }) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, target.uri);
  }

  open(mode) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  upload(url, options) {
    return sendUpload(url, fs.readFileSync(this.uri, 'utf8'), options);
  }
}

export const sendUpload = jest.fn();

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  join: (...segments) => new Entry(...segments).uri,
};

export function createDirectories() {
  Paths.document = new Directory(fs.mkdtempSync(path.join(os.tmpdir(), 'deckroam-document-')));
  Paths.cache = new Directory(fs.mkdtempSync(path.join(os.tmpdir(), 'deckroam-cache-')));
}

export function deleteDirectories() {
  Paths.document.delete();
  Paths.cache.delete();
}
