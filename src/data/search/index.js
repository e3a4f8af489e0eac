import { textFilter } from '../../utils/text';

export function createSearch({ sites, stateParties }) {
  const named = (rows, text, language) => {
    const matches = textFilter(text);
    return text.trim() ? rows.filter((row) => matches(row.names[language])) : [];
  };
  return {
    search: (text, language = 'en') => named(sites, text, language).map((site) => ({ site })),
    searchStateParties: (text, language = 'en') => named(stateParties, text, language),
    prepareSearch: () => true,
  };
}
