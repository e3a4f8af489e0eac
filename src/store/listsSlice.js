import { createSlice, original } from '@reduxjs/toolkit';
import { clipNote, combineEntries, entryKey, makeEntry } from '../utils/listEntry';

const initialState = {
  /** 'loading', 'ready', or 'failed' until a retry succeeds. */
  status: 'loading',
  /** List → site id → entry. */
  entries: { visited: {}, wish: {} },
  /** Entries that were just removed and can still be brought back. */
  removed: [],
  /** The country whose list the last removal was made from. */
  removedFromCountry: null,
  /** The last import's changes, as `{ before, after }`. */
  imported: [],
  unreadableCount: 0,
};

// Reads go to the state as it was before the action, which spares a draft for every entry read.
const stored = (state, { list, siteId }) => original(state).entries[list][siteId];

export const allEntries = ({ entries }) => Object.values(entries).flatMap(Object.values);

const put = (state, entry) => {
  state.entries[entry.list][entry.siteId] = entry;
};

const remove = (state, entry) => {
  state.removed.push(entry);
  delete state.entries[entry.list][entry.siteId];
};

const isSame = (entry, other) => JSON.stringify(entry) === JSON.stringify(other);

const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    listsLoaded(state, { payload: { entries, unreadableCount } }) {
      const loaded = { visited: {}, wish: {} };
      for (const entry of entries) loaded[entry.list][entry.siteId] = entry;
      // A tick made during loading joins what was stored, and never replaces it.
      for (const early of allEntries(original(state))) {
        const known = loaded[early.list][early.siteId];
        loaded[early.list][early.siteId] = known ? combineEntries(known, early) : early;
      }
      Object.assign(state, { status: 'ready', entries: loaded, unreadableCount });
    },
    listsLoadFailed(state) {
      state.status = 'failed';
    },
    siteMarked: {
      prepare: (fields) => ({
        payload: makeEntry({ ...fields, addedAt: new Date().toISOString() }),
      }),
      reducer(state, { payload: entry }) {
        if (stored(state, entry)) return;
        // Ticking again straight after a slip is an undo too: the date and note come back.
        const { removed } = original(state);
        const slip = removed.find((other) => entryKey(other) === entryKey(entry));
        if (slip) state.removed = removed.filter((other) => other !== slip);
        // Moving a tick from one country's list to another's corrects the country.
        const isCorrected = (code) => entry.stateParties && code === state.removedFromCountry;
        const kept = slip && {
          ...slip,
          stateParties: slip.stateParties?.filter((code) => !isCorrected(code)),
        };
        put(state, kept ? combineEntries(kept, entry) : entry);
      },
    },
    entryEdited(state, { payload: changes }) {
      if (!stored(state, changes)) return;
      const edited = { ...stored(state, changes), ...changes };
      put(state, makeEntry({ ...edited, note: clipNote(edited.note) }));
    },
    entryRemoved(state, { payload: target }) {
      if (stored(state, target)) remove(state, stored(state, target));
      state.removedFromCountry = target.country ?? null;
    },
    listsCleared(state) {
      const removed = [...original(state).removed, ...allEntries(original(state))];
      Object.assign(state, { entries: initialState.entries, removed, imported: [] });
    },
    removalsUndone(state) {
      for (const entry of original(state).removed) {
        const since = state.entries[entry.list][entry.siteId];
        put(state, since ? combineEntries(since, entry) : entry);
      }
      state.removed = [];
    },
    removalsExpired(state) {
      state.removed = [];
    },
    entriesImported(state, { payload: changes }) {
      changes.forEach(({ after }) => put(state, after));
      state.imported = changes;
    },
    importUndone(state) {
      // What the user has edited or removed since is theirs, and stays as it is.
      for (const { before, after } of original(state).imported) {
        if (!isSame(stored(state, after), after)) continue;
        if (before) put(state, before);
        else remove(state, after);
      }
      state.imported = [];
    },
  },
});

export const listsReducer = listsSlice.reducer;
export const {
  entriesImported,
  entryEdited,
  entryRemoved,
  importUndone,
  listsCleared,
  listsLoaded,
  listsLoadFailed,
  removalsExpired,
  removalsUndone,
  siteMarked,
} = listsSlice.actions;
