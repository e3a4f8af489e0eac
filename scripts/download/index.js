const { findCreditedPhotos } = require('../pictures/credits');
const { readTables } = require('../tables/store');
const { readPhotoChoices } = require('./choices');
const { downloadDescriptions } = require('./descriptions');
const { downloadPhotos } = require('./photos');
const { removeDrafts } = require('./photoStore');

const siteLines = (rows) => rows.map(({ siteId, why }) => `\n  ${siteId}: ${why}`).join('');

async function descriptionsStep({ services, contentDir, log }) {
  log('Downloading UNESCO’s descriptions.');
  log(`${await downloadDescriptions({ services, contentDir })} sites have a description.`);
}

async function photosStep({ services, dataDir, contentDir, log, onProgress }) {
  const { sites } = readTables(dataDir);
  const choices = readPhotoChoices(dataDir, sites);
  const outcome = await downloadPhotos({ services, contentDir, sites, choices, onProgress });
  const { saved, lacking, failed } = outcome;
  if (lacking.length) {
    log(
      `No usable photo was found for these sites. Pin one in data/photoChoices.json:${siteLines(lacking)}`,
    );
  }
  const siteIds = sites.map((site) => site.id);
  const { photos } = findCreditedPhotos(contentDir, siteIds);
  log(`${photos.size} of ${sites.length} sites have a photo (${saved} downloaded now).`);
  if (failed.length) throw new Error(`These sites failed:${siteLines(failed)}`);
}

const STEPS = { descriptions: descriptionsStep, photos: photosStep };

/** Fills a content folder, which comes into being only with its first file. */
async function downloadContent({ only, ...options }) {
  const steps = Object.keys(STEPS).filter((step) => step === (only ?? step));
  if (!steps.length) throw new Error(`--only takes ${Object.keys(STEPS).join(' or ')}.`);
  if (steps.includes('photos') && !options.services.contact) {
    throw new Error(
      'Wikimedia requires a way to reach whoever runs a download. Set WIKIMEDIA_CONTACT to your ' +
        'email or web address, or pass --only descriptions.',
    );
  }

  removeDrafts(options.contentDir);
  // The steps use different services, so one that fails does not hold up the other.
  const failures = [];
  for (const step of steps) {
    await STEPS[step](options).catch((error) => {
      failures.push(`The ${step} are incomplete. ${error.message}`);
    });
  }
  if (failures.length) {
    throw new Error([...failures, 'What was saved is kept. Run this again to resume.'].join('\n'));
  }
}

module.exports = { downloadContent };
