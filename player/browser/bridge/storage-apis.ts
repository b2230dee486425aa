export interface StorageArea {
  read(): Map<string, string>;
  /** A null `value` removes `key`. */
  write(key: string, value: string | null): void;
}

/** Returns a `Storage` over `area`, with the built-in one's access to items as properties. */
export function createStorage(area: StorageArea): Storage {
  const listKeys = () => [...area.read().keys()];
  const storage: Storage = {
    get length() {
      return area.read().size;
    },
    key: (index) => listKeys()[index] ?? null,
    getItem: (key) => area.read().get(String(key)) ?? null,
    setItem: (key, value) => area.write(String(key), String(value)),
    removeItem: (key) => area.write(String(key), null),
    clear: () => listKeys().forEach((key) => area.write(key, null)),
  };
  return new Proxy(storage, {
    get: (_, key) => (key in storage ? Reflect.get(storage, key) : area.read().get(String(key))),
    has: (_, key) => key in storage || area.read().has(String(key)),
    set(_, key, value: string) {
      storage.setItem(String(key), value);
      return true;
    },
    deleteProperty(_, key) {
      storage.removeItem(String(key));
      return true;
    },
    ownKeys: listKeys,
    getOwnPropertyDescriptor(_, key) {
      const value = area.read().get(String(key));
      if (value === undefined) return undefined;
      return { value, configurable: true, enumerable: true, writable: true };
    },
  });
}

/** Defines `document.cookie` over `area`. Of a cookie's attributes, only a past expiry counts. */
export function defineCookies(area: StorageArea): void {
  Object.defineProperty(document, 'cookie', {
    configurable: true,
    get: () => [...area.read()].map(([name, value]) => `${name}=${value}`).join('; '),
    set(cookie: string) {
      const [pair = '', ...attributes] = String(cookie).split(';');
      const [name, value] = splitPair(pair);
      area.write(name, attributes.some(isPastExpiry) ? null : value);
    },
  });
}

function splitPair(pair: string): [string, string] {
  const [name = '', ...valueParts] = pair.split('=');
  return [name.trim(), valueParts.join('=').trim()];
}

function isPastExpiry(attribute: string): boolean {
  const [name, value] = splitPair(attribute.toLowerCase());
  if (name === 'max-age') return Number(value) <= 0;
  return name === 'expires' && Date.parse(value) <= Date.now();
}
