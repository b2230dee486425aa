import { expect, test, vi } from 'vitest';

import { ObservableMap } from '../observable-map';

function createMap(entries) {
  const map = new ObservableMap();
  map.setEntries(Object.entries(entries));
  return map;
}

test('publishes a new view after an update', () => {
  const map = createMap({ a: 1 });
  const previousView = map.store.getState();

  map.set('a', 2);

  expect(map.store.getState()).not.toBe(previousView);
  expect(map.store.getState().get('a')).toBe(2);
});

test('reports only the changed entries of a replacement, in one notification', () => {
  const map = createMap({ kept: 1, changed: 2, deleted: 3 });
  const listener = vi.fn();
  map.store.subscribe(({ changes }) => listener(changes));

  map.replaceEntries(new Map(Object.entries({ kept: 1, changed: 4, added: 5 })));

  expect(listener).toHaveBeenCalledExactlyOnceWith([
    { id: 'deleted', value: undefined, previousValue: 3 },
    { id: 'changed', value: 4, previousValue: 2 },
    { id: 'added', value: 5, previousValue: undefined },
  ]);
});
