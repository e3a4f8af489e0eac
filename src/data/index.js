import core from '../generated/core.json';
import { createCatalogue } from './catalogue';

export { groupKeysOf } from './groups';

export const {
  getCriterion,
  getMeta,
  getSite,
  getStateParty,
  groupsOf,
  listByGroup,
  listSites,
  listStateParties,
  nearby,
  nearestOthers,
  prepareSearch,
  search,
  searchStateParties,
  yearSpan,
} = createCatalogue({
  core,
  loadPlaces: () => require('../generated/places.json'),
  loadAliases: () => require('../generated/aliases.json'),
});
