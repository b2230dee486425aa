import {
  AppError,
  type CollectionName,
  parseRecord,
  type QueryPage,
  type RecordQuery,
} from '@deckroam/domain';

import type { Backend, TokenClaims } from '@/services/backend';

import { evaluateQuery } from './evaluate-query';
import { handleCall } from './fake-callables';
import { deliverMessage } from './fake-conversations';
import type { FakeDevice } from './fake-device';
import { hasValidReportTime } from './fake-metrics';
import { canCreateMessage, canQuery, canRead, canWrite } from './fake-rules';

function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) throw new AppError('permission-denied', 'the rules deny the request');
}

/** One device's connection to the fake server. A custom token is its claims as JSON. */
export function createFakeBackend(device: FakeDevice): Backend {
  const { server, faults } = device;

  /** A request carries the token that the device held when it was sent. */
  function sendRequest<Result>(name: string, handle: (claims: TokenClaims | null) => Result) {
    const { claims } = device;
    return faults.run(`backend.${name}`, () => {
      device.assertConnected();
      return handle(claims);
    });
  }

  function sendAuthenticated<Result>(name: string, handle: (claims: TokenClaims) => Result) {
    return sendRequest(name, (claims) => {
      if (!claims) throw new AppError('unauthenticated', 'no user is signed in');
      return handle(claims);
    });
  }

  function readRecord<Name extends CollectionName>(
    claims: TokenClaims,
    collection: Name,
    id: string,
  ) {
    assertAllowed(canRead(server, claims, collection, id));
    return server.getRecord(collection, id);
  }

  function readPage<Name extends CollectionName>(
    claims: TokenClaims,
    query: RecordQuery<Name>,
    page: QueryPage<Name>,
  ) {
    assertAllowed(canQuery(server, claims, query));
    const records = evaluateQuery(server.listRecords(query.collection), query, page);
    assertAllowed(records.every(({ id }) => canRead(server, claims, query.collection, id)));
    return records;
  }

  /** Reports `read` now, on reconnecting, and after each change under `pathPrefix`. */
  function watchValue<Value>(
    pathPrefix: string,
    read: (claims: TokenClaims) => Value,
    onChange: (value: Value) => void,
    onError: (error: Error) => void,
  ) {
    const reportValue = async () => {
      await Promise.resolve();
      if (!device.listeners.has(reportValue) || !device.network.getState().isConnected) return;
      try {
        const value = await sendAuthenticated(`watch ${pathPrefix}`, read);
        if (device.listeners.has(reportValue)) onChange(value);
      } catch (error) {
        if (!device.listeners.has(reportValue)) return;
        unsubscribe();
        onError(error as Error);
      }
    };
    const subscriptions = [
      server.subscribe((path) => path.startsWith(pathPrefix) && void reportValue()),
      device.network.subscribe(reportValue),
    ];
    const unsubscribe = () => {
      device.listeners.delete(reportValue);
      for (const endSubscription of subscriptions) endSubscription();
    };
    device.listeners.set(reportValue, pathPrefix);
    void reportValue();
    return unsubscribe;
  }

  return {
    signIn: (customToken) =>
      sendRequest('signIn', () => void (device.claims = JSON.parse(customToken))),
    signOut: async () => void (device.claims = null),
    getClaims: () => faults.run('backend.getClaims', () => device.claims),
    call: (name, input) =>
      sendRequest(`call ${name}`, (claims) => handleCall(server, claims, name, input)),

    getRecord: (collection, id) =>
      sendAuthenticated(`getRecord ${collection}`, (claims) => {
        const record = readRecord(claims, collection, id);
        server.readCount += 1;
        return record;
      }),

    queryRecords: (query, page) =>
      sendAuthenticated(`queryRecords ${query.collection}`, (claims) => {
        const records = readPage(claims, query, page);
        server.readCount += Math.max(1, records.length);
        return records;
      }),

    setRecord: (collection, record) =>
      sendAuthenticated(`setRecord ${collection}`, (claims) => {
        if (collection === 'messages') {
          const message = parseRecord('messages', record);
          assertAllowed(canCreateMessage(server, claims, message));
          deliverMessage(server, message);
          return;
        }
        assertAllowed(canWrite(server, claims, collection, record.id));
        assertAllowed(hasValidReportTime(collection, record));
        server.setRecord(collection, record);
      }),

    updateRecord: (collection, id, fields) =>
      sendAuthenticated(`updateRecord ${collection}`, (claims) => {
        assertAllowed(canWrite(server, claims, collection, id));
        server.updateRecord(collection, id, fields);
      }),

    deleteRecord: (collection, id) =>
      sendAuthenticated(`deleteRecord ${collection}`, (claims) => {
        assertAllowed(canWrite(server, claims, collection, id));
        server.deleteRecord(collection, id);
      }),

    watchRecord: (collection, id, onChange, onError) =>
      watchValue(
        `${collection}/${id}`,
        (claims) => readRecord(claims, collection, id),
        onChange,
        onError,
      ),

    watchQuery: (query, limit, onChange, onError) =>
      watchValue(
        `${query.collection}/`,
        (claims) => readPage(claims, query, { limit }),
        onChange,
        onError,
      ),
  };
}
