// Scores the entries that hold a query's terms. The loops are plain because Hermes interprets them
// for hundreds of entries on each keystroke.
import { WEIGHT } from './terms';

// The worth of a term that is not in the label being scored, but on the row or in another label.
const ON_THE_ROW = 0.8;
const ELSEWHERE = 0.35;
const IN_THE_NAME_TOO = 0.1;
const OPENS_THE_LABEL = 0.04;
const FAME = 0.06;
const FULL_NAME = 1;
// Among so many matches, nobody wants those that lack a generic word.
const CROWD = 80;

/** The quality of the best form in a text, or `floor` if there is none better. */
function qualityIn(spaced, forms, floor = 0) {
  for (let at = 0; at < forms.length && forms[at].quality > floor; at += 1) {
    if (spaced.includes(forms[at].needle)) return forms[at].quality;
  }
  return floor;
}

function holdsAll(spaced, terms) {
  for (let at = 0; at < terms.length; at += 1) {
    if (!qualityIn(spaced, terms[at].forms)) return false;
  }
  return true;
}

function labelsHolding({ labels, labelEnds, spaced }, forms) {
  const holding = [];
  for (let form = 0; form < forms.length; form += 1) {
    const { needle } = forms[form];
    let at = 0;
    let found = spaced.indexOf(needle);
    while (found >= 0) {
      while (labelEnds[at] <= found) at += 1;
      if (!holding.includes(labels[at])) holding.push(labels[at]);
      found = spaced.indexOf(needle, labelEnds[at]);
    }
  }
  return holding;
}

/** How well one label answers the query. `around` is each term's worth if the label lacks it. */
function scoreLabel({ spaced, source, letterCount }, query, around) {
  const { terms } = query;
  let worth = 0;
  let heldWeight = 0;
  let letters = 0;
  for (let at = 0; at < terms.length; at += 1) {
    const term = terms[at];
    const quality = qualityIn(spaced, term.forms);
    worth += term.weight * (quality ? quality * source.weight : around[at]);
    if (quality && term.weight >= query.leastCounted) {
      heldWeight += term.weight;
      letters += term.typed.length * quality;
    }
  }
  if (!heldWeight) return 0;
  const overlap = ((letters < letterCount ? letters / letterCount : 1) * heldWeight) / query.weight;
  const opens = spaced.startsWith(query.opening) ? OPENS_THE_LABEL : 0;
  return worth / query.weight + source.whole * overlap * overlap + opens;
}

function bestLabel(labels, query, around) {
  let label;
  let score = 0;
  for (let at = 0; at < labels.length; at += 1) {
    const labelScore = scoreLabel(labels[at], query, around);
    if (labelScore <= score) continue;
    label = labels[at];
    score = labelScore;
  }
  return { label, score };
}

/**
 * Where an entry has the terms. `lead` is the weightiest that some other label has better than the
 * row, and `unplaced` are the short ones that only start words off the row.
 */
function locate(entry, { terms, leastCounted }) {
  const found = { around: [], unplaced: [], lead: undefined, leadIsOnRow: true, isPartial: false };
  for (let at = 0; at < terms.length; at += 1) {
    const term = terms[at];
    if (term.weight < leastCounted) {
      found.around.push(0);
      continue;
    }
    const onRow = qualityIn(entry.shown, term.forms);
    const anywhere = qualityIn(entry.spaced, term.formsOffRow, onRow);
    found.around.push(onRow ? onRow * ON_THE_ROW : anywhere * ELSEWHERE);
    if (!anywhere && term.isShort) found.unplaced.push(term);
    else if (!anywhere) found.isPartial = true;
    else if (anywhere > onRow) {
      const isWeightier = !found.lead || found.leadIsOnRow || term.weight > found.lead.weight;
      if (!isWeightier || (onRow && found.lead)) continue;
      found.lead = term;
      found.leadIsOnRow = onRow > 0;
    }
  }
  return found;
}

function isVague({ spaced, source, letterCount }, { terms }) {
  if (!source.leastShare) return false;
  let letters = 0;
  for (let at = 0; at < terms.length; at += 1) {
    if (qualityIn(spaced, terms[at].forms)) letters += terms[at].typed.length;
  }
  return letters < letterCount * source.leastShare;
}

function matchEntry(entry, query) {
  const { around, unplaced, lead, leadIsOnRow, isPartial } = locate(entry, query);
  let offRow;
  if (unplaced.length) {
    // "casa b" finds Casa Batlló, but not each site with a Casa and, somewhere else, a B.
    const beside = query.anchor ? labelsHolding(entry, query.anchor.forms) : [];
    const labels = beside.filter((label) => holdsAll(label.spaced, unplaced));
    if (!labels.length) return undefined;
    offRow = bestLabel(labels, query, around);
  } else if (lead) {
    offRow = bestLabel(labelsHolding(entry, lead.formsOffRow), query, around);
  }

  const { shownLabels } = entry;
  const nameScore = scoreLabel(shownLabels[0], query, around);
  let score = offRow && offRow.score > nameScore ? offRow.score : nameScore;
  for (let at = 1; at < shownLabels.length; at += 1) {
    const countryScore = scoreLabel(shownLabels[at], query, around);
    if (countryScore > score) score = countryScore;
  }
  score += IN_THE_NAME_TOO * nameScore + FAME * entry.fame;
  if (shownLabels[0].spaced === query.spaced) score += FULL_NAME;
  const reason = unplaced.length || !leadIsOnRow ? offRow.label : undefined;
  return { entry, score, reason, isPartial, isVague: Boolean(reason) && isVague(reason, query) };
}

function holdersOf({ forms }, index) {
  const holders = new Set();
  const add = (entry) => holders.add(entry);
  for (const { word, start } of forms) {
    for (const one of start ? index.wordsFrom(start) : [word]) index.holdersOf(one).forEach(add);
  }
  return [...holders];
}

/** The entries worth scoring. */
function candidatesFor({ anchor, long, short }, index) {
  if (!anchor) {
    const mayHold = (entry, term) =>
      qualityIn(entry.shown, term.forms) || qualityIn(entry.spaced, term.formsOffRow);
    return short.reduce((kept, term) => kept.filter((one) => mayHold(one, term)), index.entries);
  }
  const needed = [...long.filter((term) => term.weight === anchor.weight), ...short];
  if (needed.some((term) => !term.forms.length)) return [];
  const holders = holdersOf(anchor, index).filter((entry) => holdsAll(entry.spaced, needed));
  const complete = holders.length > CROWD && holders.filter((one) => holdsAll(one.spaced, long));
  return complete?.length ? complete : holders;
}

function queryOf(typedTerms) {
  const terms = [...new Map(typedTerms.map((term) => [term.typed, term])).values()];
  const hasFullWord = terms.some((term) => term.weight > WEIGHT.little);
  const leastCounted = hasFullWord ? WEIGHT.generic : WEIGHT.little;
  const counted = terms.filter((term) => term.weight >= leastCounted);
  const long = counted
    .filter((term) => !term.isShort)
    .sort((a, b) => b.weight - a.weight || b.typed.length - a.typed.length);
  return {
    terms,
    leastCounted,
    long,
    short: counted.filter((term) => term.isShort),
    anchor: long[0],
    weight: terms.reduce((sum, term) => sum + term.weight, 0),
    opening: ` ${terms[0].typed}`,
    spaced: ` ${typedTerms.map((term) => term.word).join(' ')} `,
  };
}

/**
 * The entries that hold a query, as `{ entry, score, reason, isPartial, isVague }`. `reason` is the
 * label that explains a match which the row does not. A partial match lacks a generic word, and a
 * vague one has too little of its reason.
 */
export function matchTerms(terms, index) {
  const query = queryOf(terms);
  return candidatesFor(query, index)
    .map((entry) => matchEntry(entry, query))
    .filter(Boolean);
}
