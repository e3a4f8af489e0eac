import * as fc from 'fast-check';
import { createStore } from '../../src/store';
import { TOAST_MS } from '../../src/store/expiry';
import { importEntries } from '../../src/store/listActions';
import {
  allEntries,
  entryEdited,
  entryRemoved,
  removalsUndone,
  siteMarked,
} from '../../src/store/listsSlice';
import { entryKey } from '../../src/utils/listEntry';
import { anEntry, fillStorage } from '../support/entries';
import { createMemoryStorage } from '../support/memoryStorage';

const target = fc.record({
  list: fc.constantFrom('visited', 'wish'),
  siteId: fc.integer({ min: 1, max: 3 }),
});
const note = fc.string({ minLength: 1, maxLength: 4 });
const step = (kind, fields, weight) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const anyStep = fc.oneof(
  step('mark', { target }, 4),
  step('edit', { target, note }, 4),
  step('remove', { target }, 2),
  step('undo', {}, 2),
  step(
    'import',
    {
      rows: fc.uniqueArray(fc.record({ target, note, year: fc.constantFrom(2020, 2030) }), {
        selector: (row) => entryKey(row.target),
      }),
    },
    2,
  ),
  step('wait', { ms: fc.constantFrom(0, 0, 1000, TOAST_MS) }, 4),
  step('restart', {}, 2),
  // Storage fails for a number of operations, or stops dead, after a number of good ones.
  step('fail', { after: fc.nat(4), times: fc.integer({ min: 1, max: 4 }) }, 2),
  step('stop', { after: fc.nat(4) }, 1),
);

const signature = (entry) => (entry ? `note:${entry.note}` : 'absent');

/** The app on a device whose storage misbehaves, beside a plain model of what the user has done. */
function createRun() {
  const rows = new Map();
  // What each key may hold after a restart: its last surely saved value, and every value given since.
  const allowed = new Map();
  let app;

  const allow = (key, entry) =>
    allowed.set(key, new Set([...(allowed.get(key) ?? ['absent']), signature(entry)]));
  const shown = () =>
    new Map(allEntries(app.store.getState().lists).map((entry) => [entryKey(entry), entry]));

  async function boot() {
    jest.clearAllTimers();
    if (app) app.fault = { after: 0, stops: true };
    const storage = createMemoryStorage(rows);
    const mine = { ...createStore(storage), fault: null, model: new Map(), removed: [] };
    storage.intercept = () => {
      const { fault } = mine;
      if (!fault || fault.after-- > 0) return undefined;
      if (fault.stops) return new Promise(() => {});
      if (--fault.times === 0) mine.fault = null;
      throw new Error('Storage failed');
    };
    app = mine;
    app.persistence.start();
    await jest.advanceTimersByTimeAsync(0);

    app.model = shown();
    for (const key of new Set([...allowed.keys(), ...app.model.keys()])) {
      expect([...allowed.get(key)]).toContain(signature(app.model.get(key)));
    }
    markSaved();
  }

  function markSaved() {
    for (const key of allowed.keys()) allowed.set(key, new Set([signature(app.model.get(key))]));
  }

  function set(key, entry) {
    if (entry) app.model.set(key, entry);
    else app.model.delete(key);
    allow(key, entry);
  }

  const steps = {
    mark({ target: fields }) {
      const key = entryKey(fields);
      app.store.dispatch(siteMarked(fields));
      if (app.model.has(key)) return;
      const slip = app.removed.find((entry) => entryKey(entry) === key);
      app.removed = app.removed.filter((entry) => entry !== slip);
      set(key, slip ?? anEntry(fields.siteId, { ...fields, addedAt: new Date().toISOString() }));
    },
    edit({ target: fields, note: text }) {
      const key = entryKey(fields);
      app.store.dispatch(entryEdited({ ...fields, note: text }));
      if (app.model.has(key)) set(key, { ...app.model.get(key), note: text });
    },
    remove({ target: fields }) {
      const key = entryKey(fields);
      app.store.dispatch(entryRemoved(fields));
      app.removedAt = Date.now();
      if (app.model.has(key)) app.removed.push(app.model.get(key));
      set(key, undefined);
    },
    undo() {
      app.store.dispatch(removalsUndone());
      for (const entry of app.removed.splice(0)) {
        const since = app.model.get(entryKey(entry));
        set(entryKey(entry), since ? { ...since, note: entry.note || since.note } : entry);
      }
    },
    import({ rows: incoming }) {
      const entries = incoming.map((row) =>
        anEntry(row.target.siteId, {
          ...row.target,
          note: row.note,
          addedAt: `${row.year}-01-01T00:00:00.000Z`,
        }),
      );
      app.store.dispatch(importEntries(entries));
      for (const entry of entries) {
        const known = app.model.get(entryKey(entry));
        if (!known || entry.addedAt > known.addedAt) set(entryKey(entry), entry);
      }
    },
    async wait({ ms }) {
      await jest.advanceTimersByTimeAsync(ms);
      if (Date.now() - app.removedAt >= TOAST_MS) app.removed = [];
      if (!app.hasFaulted) markSaved();
    },
    restart: boot,
    fail({ after, times }) {
      if (!app.fault?.stops) Object.assign(app, { fault: { after, times }, hasFaulted: true });
    },
    stop: ({ after }) =>
      Object.assign(app, { fault: { after, stops: true }, hasFaulted: true, hasStopped: true }),
  };

  return async (script) => {
    await boot();
    for (const next of script) {
      await steps[next.kind](next);
      expect(shown()).toEqual(app.model);
    }
    // Given time, storage that only failed catches up with everything.
    if (!app.hasStopped) {
      await jest.advanceTimersByTimeAsync(120000);
      markSaved();
    }
    await boot();
  };
}

test('no saved entry is lost in 1,000 runs of mark, edit, remove, undo, import and restart on failing storage', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 40, size: 'max' }), (script) =>
      createRun()(script),
    ),
    { seed: 2027, numRuns: 1000 },
  );
}, 180000);

test('no saved entry is lost when reads fail at random points while the user ticks', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  const saved = [1, 2].map((siteId) =>
    anEntry(siteId, { visitDate: '1999', note: `Note ${siteId}` }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { maxLength: 40, size: 'max' }),
      fc.array(target),
      async (failures, ticks) => {
        const storage = createMemoryStorage();
        fillStorage(storage, { entries: saved });
        storage.intercept = () => failures.shift() && Promise.reject(new Error('Storage failed'));
        const first = createStore(storage);
        first.persistence.start();
        for (const fields of ticks) {
          first.store.dispatch(siteMarked(fields));
          await jest.advanceTimersByTimeAsync(500);
        }
        await jest.advanceTimersByTimeAsync(40 * 30000);

        const { store, persistence } = createStore(createMemoryStorage(storage.rows));
        await persistence.sync();
        const entries = allEntries(store.getState().lists);
        expect(entries).toEqual(expect.arrayContaining(saved));
        expect(new Set(entries.map(entryKey))).toEqual(new Set([...saved, ...ticks].map(entryKey)));
      },
    ),
    { seed: 2028, numRuns: 300 },
  );
});
