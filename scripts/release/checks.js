const { isIntact } = require('../download/image');
const { findCreditedPhotos } = require('../pictures/credits');
const { isEmailAddress } = require('../upstream/settings');

const PHOTO_PERCENT = 90;
const IDS_SHOWN = 10;
const WHERE = 'in the environment or in .env';
const DOWNLOAD = 'Run `npm run content:download`';

const mapsKeyCheck = (platform, isSet, setting) => ({
  name: `Maps key for ${platform}`,
  passes: isSet,
  finding: isSet ? 'set' : 'not set',
  cure: `Set ${setting} or GOOGLE_MAPS_API_KEY ${WHERE}.`,
});

const feedbackCheck = (address) => ({
  name: 'Feedback address',
  passes: isEmailAddress(address),
  finding: address || 'not set',
  cure: `Set FEEDBACK_EMAIL to an email address ${WHERE}.`,
});

/** Site id → credit, for the photos that a build would include. */
async function usableCredits(contentDir, sites) {
  const siteIds = sites.map((site) => site.id);
  const credits = new Map();
  for (const [id, { file, credit }] of findCreditedPhotos(contentDir, siteIds).photos) {
    if (await isIntact(file)) credits.set(id, credit);
  }
  return credits;
}

function coverageCheck(sites, credits) {
  const listed = sites.filter((site) => !site.delisted);
  const count = listed.filter((site) => credits.has(site.id)).length;
  const needed = Math.ceil((listed.length * PHOTO_PERCENT) / 100);
  return {
    name: `Photos for ${PHOTO_PERCENT}% of sites`,
    passes: count >= needed,
    finding: `${count} of ${listed.length} listed sites have one, and ${needed} must`,
    cure: `${DOWNLOAD}, and pin photos in data/photoChoices.json for the sites that it lists.`,
  };
}

function creditsCheck(credits) {
  const ids = [...credits].filter(([, credit]) => credit.creditInferred).map(([id]) => id);
  const sample = `${ids.slice(0, IDS_SHOWN).join(', ')}${ids.length > IDS_SHOWN ? ', …' : ''}`;
  return {
    name: 'Photo credits',
    passes: !ids.length,
    finding: ids.length ? `${ids.length} inferred (${sample})` : 'none inferred',
    cure: `${DOWNLOAD}, and pin or refuse any that remain in data/photoChoices.json.`,
  };
}

const refreshCheck = ({ source, date }) => ({
  name: 'Refresh from whc001',
  passes: source === 'whc001',
  finding: source === 'whc001' ? `as of ${date}` : 'never done',
  cure: 'Run `npm run data:update`. UNESCO’s other exports may not be republished without permission.',
});

/** What a store build needs, each as `{ name, passes, finding, cure }`. */
async function releaseChecks({ settings, tables, contentDir }) {
  const credits = await usableCredits(contentDir, tables.sites);
  return [
    mapsKeyCheck('Android', settings.hasMapsKey.android, 'GOOGLE_MAPS_ANDROID_KEY'),
    mapsKeyCheck('iOS', settings.hasMapsKey.ios, 'GOOGLE_MAPS_IOS_KEY'),
    feedbackCheck(settings.feedbackEmail),
    coverageCheck(tables.sites, credits),
    creditsCheck(credits),
    refreshCheck(tables.meta),
  ];
}

module.exports = { releaseChecks };
