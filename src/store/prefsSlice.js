import { createSlice } from '@reduxjs/toolkit';
import { bookableParty, DEFAULT_PARTY } from '../utils/stay';
import {
  LANGUAGE_CHOICES,
  MAP_FILTERS,
  NEAR_RADII_KM,
  UNITS,
  VISITED_ORDERS,
} from '../utils/vocabulary';

const oneOf = (choices) => (value) => (choices.includes(value) ? value : undefined);

/** For each pref, what a value becomes in the state; undefined when it cannot be used. */
const ACCEPT = {
  language: oneOf(LANGUAGE_CHOICES),
  unit: oneOf(UNITS),
  nearRadiusKm: oneOf(NEAR_RADII_KM),
  mapFilter: oneOf(MAP_FILTERS),
  visitedOrder: oneOf(VISITED_ORDERS),
  party: (value) => (Array.isArray(value?.childAges) ? bookableParty(value) : undefined),
};

export const PREF_NAMES = Object.keys(ACCEPT);

function assign(state, { payload: prefs }) {
  for (const [name, value] of Object.entries(prefs))
    state[name] = ACCEPT[name](value) ?? state[name];
}

const prefsSlice = createSlice({
  name: 'prefs',
  initialState: {
    language: 'system',
    unit: 'km',
    nearRadiusKm: 250,
    mapFilter: 'all',
    visitedOrder: 'date',
    party: DEFAULT_PARTY,
  },
  reducers: { prefsChanged: assign, prefsLoaded: assign },
});

export const prefsReducer = prefsSlice.reducer;
export const { prefsChanged, prefsLoaded } = prefsSlice.actions;
