const { chunk } = require('es-toolkit');
const { fetchFileInfo, fetchThumbnail } = require('../upstream/commons');
const { RateLimitError, UnavailableError } = require('../upstream/http');
const { fetchImageStatements } = require('../upstream/wikidata');
const { candidatesBySite } = require('./candidates');
const { creditOf } = require('./credit');
const { toJpeg } = require('./image');
const { openPhotoStore } = require('./photoStore');
const { whyUnsuitable } = require('./suitability');

const SITES_PER_LOOKUP = 25;
const MOST_FAILURES_IN_A_ROW = 3;

/** `{ photo }` or `{ refusal }`. A pin overrules our guess at what suits, but never the licence. */
async function tryFile(services, info, isPinned) {
  if (!info) return { refusal: 'Commons has no such file' };
  const { credit, refusal = isPinned ? null : whyUnsuitable(info) } = creditOf(info);
  if (refusal) return { refusal };
  try {
    return { photo: { credit, jpeg: await toJpeg(await fetchThumbnail(services, info.thumburl)) } };
  } catch (error) {
    if (error instanceof UnavailableError) return { refusal: error.message };
    throw error;
  }
}

/** `{ photo }`, `{ refusal }`, or a `{ failure }` that may pass and so must not cost a file its turn. */
async function findPhoto(services, { files, pin }, infoByFile) {
  const refusals = [];
  try {
    for (const file of files) {
      const { photo, refusal } = await tryFile(services, infoByFile.get(file), Boolean(pin));
      if (photo) return { photo };
      refusals.push(`“${file}”: ${refusal}`);
    }
  } catch (error) {
    if (error instanceof RateLimitError) throw error;
    return { failure: error.message };
  }
  return { refusal: refusals.join('; ') || 'Wikidata names no photo' };
}

async function withFilesToTry(services, jobs) {
  const needsWikidata = jobs.some((job) => !job.pin);
  const candidates = needsWikidata ? candidatesBySite(await fetchImageStatements(services)) : {};
  return jobs.map((job) => ({
    ...job,
    files: job.pin ? [job.pin] : (candidates[job.siteId] ?? []),
  }));
}

/**
 * Gives a photo to every site that lacks one, saving each as it comes. Returns the `saved` count,
 * and `{ siteId, why }` for the sites that are `lacking` any usable file and for those that `failed`.
 */
async function downloadPhotos({ services, contentDir, sites, choices, onProgress = () => {} }) {
  const store = openPhotoStore(contentDir);
  const jobs = [];
  for (const { id: siteId } of sites) {
    const pin = choices.get(siteId);
    if (pin === null) store.remove(siteId);
    else if (!(await store.isUpToDate(siteId, pin))) jobs.push({ siteId, pin });
  }

  const outcome = { saved: 0, lacking: [], failed: [] };
  let done = sites.length - jobs.length;
  let failuresInARow = 0;
  onProgress(done, sites.length);
  for (const batch of chunk(await withFilesToTry(services, jobs), SITES_PER_LOOKUP)) {
    const files = batch.flatMap((job) => job.files);
    const infoByFile = await fetchFileInfo(services, files);
    for (const job of batch) {
      const { siteId, pin } = job;
      const { photo, refusal, failure } = await findPhoto(services, job, infoByFile);
      if (photo) {
        store.save(siteId, photo, pin);
        outcome.saved += 1;
        failuresInARow = 0;
      } else if (failure) {
        outcome.failed.push({ siteId, why: failure });
        failuresInARow += 1;
        if (failuresInARow === MOST_FAILURES_IN_A_ROW) throw new Error(failure);
      } else if (pin) {
        outcome.failed.push({ siteId, why: `its pin cannot be used. ${refusal}` });
      } else {
        outcome.lacking.push({ siteId, why: refusal });
      }
      done += 1;
      onProgress(done, sites.length);
    }
  }
  return outcome;
}

module.exports = { downloadPhotos };
