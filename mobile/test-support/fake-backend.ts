import { AppError } from '@deckroam/domain';

import type { Backend, TokenClaims } from '@/services/backend';

import { evaluateQuery } from './evaluate-query';
import { handleCall } from './fake-callables';
import type { FakeDevice } from './fake-device';
import { canQuery, canRead, canWrite } from './fake-rules';

function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) throw new AppError('permission-denied', 'the rules deny the request');
}

/** One device's connection to the fake server. A custom token is its claims as JSON. */
export function createFakeBackend(device: FakeDevice): Backend {
  const { server, faults } = device;

  /** A request carries the token that the device held when it was sent. */
  function send<Result>(name: string, handle: (claims: TokenClaims | null) => Result) {
    const { claims } = device;
    return faults.run(`backend.${name}`, () => {
      device.assertConnected();
      return handle(claims);
    });
  }

  function sendAuthenticated<Result>(name: string, handle: (claims: TokenClaims) => Result) {
    return send(name, (claims) => {
      if (!claims) throw new AppError('unauthenticated', 'no user is signed in');
      return handle(claims);
    });
  }

  return {
    signIn: (customToken) => send('signIn', () => void (device.claims = JSON.parse(customToken))),
    signOut: async () => void (device.claims = null),
    getClaims: () => faults.run('backend.getClaims', () => device.claims),
    call: (name, input) =>
      send(`call ${name}`, (claims) => handleCall(server, claims, name, input)),

    getRecord: (collection, id) =>
      sendAuthenticated(`getRecord ${collection}`, (claims) => {
        assertAllowed(canRead(server, claims, collection, id));
        server.readCount += 1;
        return server.getRecord(collection, id);
      }),

    queryRecords: (query, page) =>
      sendAuthenticated(`queryRecords ${query.collection}`, (claims) => {
        assertAllowed(canQuery(server, claims));
        const records = evaluateQuery(server.listRecords(query.collection), query, page);
        assertAllowed(records.every(({ id }) => canRead(server, claims, query.collection, id)));
        server.readCount += Math.max(1, records.length);
        return records;
      }),

    setRecord: (collection, record) =>
      sendAuthenticated(`setRecord ${collection}`, (claims) => {
        assertAllowed(canWrite(server, claims, collection, record.id));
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

    watchRecord(collection, id, onChange, onError) {
      let isActive = true;
      const report = async () => {
        await Promise.resolve();
        if (!isActive || !device.network.getState().isConnected) return;
        if (device.claims && canRead(server, device.claims, collection, id)) {
          return onChange(server.getRecord(collection, id));
        }
        unsubscribe();
        onError(new AppError('permission-denied', `the rules deny ${collection}/${id}`));
      };
      const subscriptions = [
        server.subscribe((path) => path === `${collection}/${id}` && void report()),
        device.network.subscribe(report),
      ];
      const unsubscribe = () => {
        isActive = false;
        for (const endSubscription of subscriptions) endSubscription();
      };
      void report();
      return unsubscribe;
    },
  };
}
