const fs = require('node:fs');
const path = require('node:path');
const { writeWhole } = require('../files');
const { creditFaults, readCredits } = require('../pictures/credits');
const { isIntact } = require('./image');
const { entryPerLine } = require('./layout');

/**
 * The photos of a content folder. A credit goes before its photo does and comes after it, so an
 * interruption can leave an uncredited photo, which builds ignore, but never a wrong credit.
 */
function openPhotoStore(contentDir) {
  const creditsFile = path.join(contentDir, 'photos.json');
  const credits = readCredits(creditsFile);
  const fileOf = (siteId) => path.join(contentDir, 'photos', `${siteId}.jpg`);
  const writeCredits = () => writeWhole(creditsFile, entryPerLine(credits));

  function remove(siteId) {
    if (credits.delete(String(siteId))) writeCredits();
    fs.rmSync(fileOf(siteId), { force: true });
  }

  function save(siteId, { jpeg, credit }, pinnedFile) {
    remove(siteId);
    writeWhole(fileOf(siteId), jpeg);
    credits.set(String(siteId), { ...credit, pinnedFile });
    writeCredits();
  }

  /** Whether the site has a sound photo, downloaded under this pin or, with none, under no pin. */
  async function isUpToDate(siteId, pinnedFile) {
    const credit = credits.get(String(siteId));
    if (creditFaults(credit).length || credit.creditInferred) return false;
    return credit.pinnedFile === pinnedFile && isIntact(fileOf(siteId));
  }

  return { remove, save, isUpToDate };
}

/** Deletes the drafts that a killed run left. */
function removeDrafts(contentDir) {
  const names = fs.existsSync(contentDir) ? fs.readdirSync(contentDir, { recursive: true }) : [];
  names
    .filter((name) => /\.\d+\.part$/.test(name))
    .forEach((name) => fs.rmSync(path.join(contentDir, name)));
}

module.exports = { openPhotoStore, removeDrafts };
