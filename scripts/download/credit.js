const { creditFaults } = require('../pictures/credits');
const { plainLine } = require('../upstream/plainText');

// The GFDL is free too, but the app would have to carry its whole text.
const FREE_LICENCE =
  /^(CC BY(-SA)? \d\.\d.*|CC0( 1\.0)?|Public domain( mark)?( 1\.0)?|FAL( 1\.\d)?)$/i;
const LONGEST_AUTHOR = 200;

/** Commons writes "CC BY-SA 3.0" and "CC-BY-SA-3.0" for the same licence. */
const tidyLicence = (name) =>
  name.replace(/^CC[ -](BY(?:-SA)?)[ -](?=\d)/i, (_, terms) => `CC ${terms.toUpperCase()} `);

/** A Commons file's `credit`, or the `refusal` that says why the app may not show the file. */
function creditOf({ extmetadata, descriptionurl }) {
  const field = (name) => plainLine(String(extmetadata?.[name]?.value ?? ''));
  const licence = tidyLicence(field('LicenseShortName') ?? 'unknown');
  if (field('NonFree') && !/^false$/i.test(field('NonFree'))) return { refusal: 'it is non-free' };
  if (!FREE_LICENCE.test(licence)) return { refusal: `its licence is ${licence}` };

  // Attribution is the line that the author asks for. Artist may name only one of several authors.
  const artist = Number(field('AuthorCount')) > 1 ? null : field('Artist');
  const author = [field('Attribution'), artist].find((name) => name?.length <= LONGEST_AUTHOR);
  const credit = {
    author: author ?? null,
    licence,
    sourceUrl: descriptionurl,
    creditInferred: false,
  };
  const faults = creditFaults(credit);
  return faults.length ? { refusal: `its credit ${faults.join(' and ')}` } : { credit };
}

module.exports = { creditOf };
