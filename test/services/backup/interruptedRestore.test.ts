import { isDeepStrictEqual } from 'node:util';
import { startServices } from '../../../src/services/startup';
import { createDatabase } from '../../../src/storage/database';
import { createSeededContext, exportFiles, readAllData, restoreFiles } from '../../support/backup';

/** Passes each method call of `target`, and of the objects that it returns, through `intercept`. */
function interceptCalls(target, intercept) {
  if (Array.isArray(target)) return target.map((item) => interceptCalls(item, intercept));
  if (typeof target !== 'object' || target === null || ArrayBuffer.isView(target)) return target;
  return new Proxy(target, {
    get: (_target, key) =>
      typeof target[key] === 'function'
        ? async (...args) => interceptCalls(await intercept(() => target[key](...args)), intercept)
        : target[key],
  });
}

const throwFault = () => Promise.reject(new Error('injected fault'));

/** Each fault receives a storage call and that call's position relative to the faulty one. */
const FAULTS = {
  fails: (call, position) => (position === 0 ? throwFault() : call()),
  'takes effect and then fails': (call, position) =>
    position === 0 ? call().then(throwFault) : call(),
  'fails, as does the next one': (call, position) =>
    position === 0 || position === 1 ? throwFault() : call(),
  'kills the app': (call, position) => (position >= 0 ? throwFault() : call()),
};

/** Restores with a fault at storage call `faultIndex`, and returns the number of calls made. */
async function restoreWithFault(target, files, fault, faultIndex) {
  let callCount = 0;
  const intercept = (call) => fault(call, callCount++ - faultIndex);
  const faultyContext = {
    ...target,
    database: createDatabase(interceptCalls(await target.openConnection(), intercept)),
    photoStore: interceptCalls(target.photoStore, intercept),
    backupStore: interceptCalls(target.backupStore, intercept),
  };
  await restoreFiles(faultyContext, files).catch(() => undefined);
  return callCount;
}

async function restartApp(target) {
  // SQLite discards the open transaction of a process that ended.
  const connection = await target.openConnection();
  await connection.executeScript('ROLLBACK').catch(() => undefined);
  await startServices(target, target.i18n);
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each(Object.entries(FAULTS))(
  'when each storage call in turn %s, a restart finds wholly old or wholly new data',
  async (_description, fault) => {
    const source = await createSeededContext(3);
    const files = await exportFiles(source);
    const newData = await readAllData(source);
    const outcomes = new Set();

    for (let faultIndex = 0; ; faultIndex++) {
      const target = await createSeededContext(2, 'Tom Becker');
      const oldData = await readAllData(target);

      const callCount = await restoreWithFault(target, files, fault, faultIndex);
      if (callCount <= faultIndex) break;
      await restartApp(target);

      const data = await readAllData(target);
      expect([oldData, newData]).toContainEqual(data);
      expect(target.backupStore.imports.size).toBe(0);
      outcomes.add(isDeepStrictEqual(data, newData) ? 'new' : 'old');
    }

    expect(outcomes).toEqual(new Set(['old', 'new']));
  },
);
