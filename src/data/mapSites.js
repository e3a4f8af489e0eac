import { createClusters } from '../utils/map/clusters';
import { once } from '../utils/once';
import { getSite, listByGroup, listSites } from '.';

/** Sites on the map. Their locations and their cluster index are each made when first needed. */
function toMapSites(list) {
  const locations = once(() => list().flatMap((site) => site.locations));
  return { locations, clusters: once(() => createClusters(locations())) };
}

export const ALL_SITES = toMapSites(listSites);

export const SITES_IN_DANGER = toMapSites(() => listByGroup('danger'));

/** A list may name sites that are delisted or no longer in the dataset. Neither is on the map. */
export const mapSitesOf = (siteIds) =>
  toMapSites(() => siteIds.map(getSite).filter((site) => site && !site.delisted));
