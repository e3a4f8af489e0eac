const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { groupBy, sortBy } = require('es-toolkit');
const { writeWhole } = require('../files');
const { creditFaults, findCreditedPhotos } = require('./credits');
const { renderLocatorMap } = require('./locatorMap');
const { fingerprint, readManifest, rendererFingerprint, writeManifest } = require('./manifest');
const { mapPalette } = require('./palette');
const { renderPhoto } = require('./photo');

// Lets an interrupted build resume close to where it stopped.
const SAVE_EVERY = 50;

function mapInputs(site, locations) {
  if (!locations) throw new Error(`Site ${site.id} has no location to put on a map.`);
  const mainFirst = sortBy(locations, [({ id }) => (id === site.mainLocationId ? 0 : 1)]);
  return {
    points: mainFirst.map(({ lon, lat }) => [lon, lat]),
    countries: site.stateParties,
    palette: mapPalette(site.type),
  };
}

/** An unreadable photo has no bytes to fingerprint; drawing it reports why. */
function photoFingerprint(photo) {
  try {
    return photo ? fingerprint(fs.readFileSync(photo.file)) : 'none';
  } catch (error) {
    return error.code;
  }
}

/** The photo, or else the map and the `damage` that ruled the photo out. */
async function draw({ photo, map }) {
  if (!photo) return { picture: await renderLocatorMap(map) };
  try {
    return { picture: await renderPhoto(fs.readFileSync(photo.file)) };
  } catch (error) {
    return { picture: await renderLocatorMap(map), damage: error.message.split('\n')[0].trim() };
  }
}

function removeStalePictures(outDir, jobs) {
  const wanted = new Set(jobs.map((job) => job.file));
  for (const name of fs.readdirSync(outDir)) {
    const file = path.join(outDir, name);
    if (/\.(webp|part)$/.test(name) && !wanted.has(file)) fs.rmSync(file, { force: true });
  }
}

/** Draws the pictures whose inputs or files changed, and returns the manifest of them all. */
async function bringUpToDate(outDir, jobs, onProgress) {
  const earlier = readManifest(outDir);
  const manifest = {};
  const queue = [];
  for (const job of jobs) {
    const entry = earlier[job.id];
    const size = fs.statSync(job.file, { throwIfNoEntry: false })?.size;
    if (entry?.inputs === job.inputs && entry.size === size) manifest[job.id] = entry;
    else queue.push(job);
  }
  // Old entries go before their files change, so an interruption cannot leave one that is untrue.
  writeManifest(outDir, manifest);

  let done = jobs.length - queue.length;
  onProgress(done, jobs.length);
  const work = async () => {
    while (queue.length > 0) {
      const job = queue.shift();
      const { picture, damage } = await draw(job);
      writeWhole(job.file, picture);
      manifest[job.id] = { inputs: job.inputs, size: picture.length, damage };
      done += 1;
      if (done % SAVE_EVERY === 0 || done === jobs.length) writeManifest(outDir, manifest);
      onProgress(done, jobs.length);
    }
  };
  const workers = Array.from({ length: os.availableParallelism() + 1 }, work);
  try {
    await Promise.all(workers);
  } finally {
    // After a failure, nothing may go on writing behind the caller's back.
    queue.length = 0;
    await Promise.allSettled(workers);
  }
  return manifest;
}

/** Gives every site an `<outDir>/<id>.webp`: its credited photo, or else a locator map. */
async function buildPictures({ sites, locations, contentDir, outDir, onProgress = () => {} }) {
  const { photos, problems } = findCreditedPhotos(
    contentDir,
    sites.map((site) => site.id),
  );
  const locationsBySite = groupBy(locations, (location) => location.siteId);
  const renderer = rendererFingerprint();
  const jobs = sites.map((site) => {
    const photo = photos.get(site.id);
    const map = mapInputs(site, locationsBySite[site.id]);
    const inputs = fingerprint(renderer, JSON.stringify(map), photoFingerprint(photo));
    return { id: site.id, file: path.join(outDir, `${site.id}.webp`), photo, map, inputs };
  });

  fs.mkdirSync(outDir, { recursive: true });
  removeStalePictures(outDir, jobs);
  const manifest = await bringUpToDate(outDir, jobs, onProgress);

  const credits = {};
  for (const [id, { file, credit }] of photos) {
    const { damage } = manifest[id];
    if (damage)
      problems.push(`Site ${id}: photos/${path.basename(file)} cannot be read (${damage}).`);
    else credits[id] = credit;
  }
  const photoCount = Object.keys(credits).length;
  return { credits, photoCount, mapCount: sites.length - photoCount, problems };
}

module.exports = { buildPictures, creditFaults, findCreditedPhotos };
