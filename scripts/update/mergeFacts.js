const { union, xor } = require('es-toolkit');
const { CRITERIA, LANGUAGES } = require('../../src/utils/vocabulary');

const blankSite = (id) => ({
  id,
  names: { en: null, fr: null, es: null },
  type: null,
  stateParties: [],
  region: null,
  yearInscribed: null,
  extensionYears: [],
  criteria: [],
  areaHa: null,
  inDanger: false,
  dangerYears: [],
  delisted: false,
  delistedYear: null,
  mainLocationId: null,
});

const closePeriods = (periods, year) =>
  periods.map(({ from, to }) => ({ from, to: to ?? Math.max(from, year) }));

/** The export's name, unless it has none or differs only in its kind of spaces and accents. */
function mergeName(ours, theirs) {
  const isSame = ours?.normalize('NFC').replace(/\s+/g, ' ') === theirs;
  return (isSame ? ours : theirs) ?? ours ?? null;
}

function mergeNames(site, record, correction) {
  const nameIn = (language) =>
    language in (correction.names ?? {})
      ? site.names[language]
      : mergeName(site.names[language], record.names[language]);
  return Object.fromEntries(LANGUAGES.map((language) => [language, nameIn(language)]));
}

function mergeStateParties(site, record, isNew) {
  // Jerusalem has no state party, whichever country an export files it under.
  const hasNoneOnPurpose = !isNew && !site.stateParties.length;
  const isSame = !record.stateParties.length || !xor(site.stateParties, record.stateParties).length;
  return hasNoneOnPurpose || isSame ? site.stateParties : union(record.stateParties, []).sort();
}

function mergeCriteria(site, record, isNew, note) {
  const stated = record.criteria.length ? record.criteria : site.criteria;
  const isKnown = [...stated, ...site.criteria].includes('vi');
  const couldApply = !isKnown && record.type !== 'natural';
  // A site with no criteria in whc001 has only the one that whc001 drops.
  const isInferred = couldApply && (record.mentionsVi || !stated.length);
  if (isInferred) note('criterion (vi) is inferred, as whc001 never states it. Confirm it.');
  else if (couldApply && isNew && record.mentionsVi === null) {
    note('whc001 cannot tell whether criterion (vi) applies. Look it up.');
  }
  return CRITERIA.filter((code) => (code === 'vi' ? isKnown || isInferred : stated.includes(code)));
}

/** whc001 has only the start of the present period, so the history is ours to carry on. */
function mergeDangerYears({ dangerYears }, { inDanger, dangerSince }, sessionYear, note) {
  const open = dangerYears.find(({ to }) => to === null);
  if (!inDanger) {
    if (open) note('is out of danger. whc001 gives no year for that, so confirm the one shown.');
    return closePeriods(dangerYears, sessionYear);
  }
  if (open) {
    if (dangerSince && !dangerYears.some(({ from }) => from === dangerSince)) {
      note(`is in danger since ${dangerSince} in whc001. Our ${open.from} is kept.`);
    }
    return dangerYears;
  }
  const lastEnd = Math.max(1, ...dangerYears.map(({ to }) => to));
  const from = dangerSince >= lastEnd ? dangerSince : Math.max(sessionYear, lastEnd);
  return [...dangerYears, { from, to: null }];
}

/**
 * A site's row after the export; `ours` is undefined for a new site. What the export lacks, and
 * what a correction overrides, stays as it is. `note(text)` hears of what a person should check.
 */
function mergeFacts(ours, record, { correction = {}, sessionYear, note }) {
  const site = ours ?? blankSite(record.id);
  return {
    ...site,
    names: mergeNames(site, record, correction),
    type: record.type,
    stateParties: mergeStateParties(site, record, !ours),
    region: correction.region ? site.region : record.region,
    yearInscribed: record.yearInscribed,
    extensionYears: union(site.extensionYears, record.laterYears).sort((a, b) => a - b),
    criteria: mergeCriteria(site, record, !ours, note),
    areaHa: record.areaHa ?? site.areaHa,
    inDanger: record.inDanger,
    dangerYears: mergeDangerYears(site, record, sessionYear, note),
  };
}

const delist = (site, year) => ({
  ...site,
  inDanger: false,
  dangerYears: closePeriods(site.dangerYears, year),
  delisted: true,
  delistedYear: year,
});

module.exports = { delist, mergeFacts, mergeName };
