import { once } from '../../utils/once';
import { LANGUAGES } from '../../utils/vocabulary';
import { findSites, findStateParties } from './find';
import { siteLabels, statePartyLabels } from './labels';
import { createWordIndex } from './wordIndex';

/** Search over sites and state parties. Each language has its own indexes, built when needed. */
export function createSearch({ sites, stateParties, loadAliases }) {
  const aliases = once(loadAliases);

  function createIndexes(language) {
    const labelsByCode = new Map(
      stateParties.map((party) => [
        party.code,
        once(() => statePartyLabels(party, aliases().stateParties[party.code], language)),
      ]),
    );
    const countryLabels = (code) => labelsByCode.get(code)();
    return {
      parties: createWordIndex(stateParties, language, ({ code }) => ({
        labels: countryLabels(code),
      })),
      sites: createWordIndex(sites, language, (site) =>
        siteLabels(site, aliases().sites[site.id], countryLabels, language),
      ),
    };
  }

  const byLanguage = new Map(LANGUAGES.map((one) => [one, once(() => createIndexes(one))]));
  const indexesOf = (language) => (byLanguage.get(language) ?? byLanguage.get('en'))();

  return {
    search: (text, language) => findSites(indexesOf(language).sites, text),
    searchStateParties: (text, language) => findStateParties(indexesOf(language).parties, text),
    /** Does one slice of index building. True once nothing is left. */
    prepareSearch(language) {
      const indexes = indexesOf(language);
      return indexes.parties.buildSlice() && indexes.sites.buildSlice();
    },
  };
}
