const v = require('valibot');
const { UnavailableError, bodyFields } = require('./http');
const { parseJson } = require('./json');
const { checkShape } = require('./shape');

// One of Commons' standard widths. It serves no others.
const THUMBNAIL_WIDTH = 960;
const MOST_TITLES = 50;
// Fifty titles in another script would pass the 8 kB that servers allow an address.
const MOST_TITLE_BYTES = 6000;
// Requests go one at a time, within 200 a minute to the API and 25 Mbit/s of media.
const API_PAUSE_MS = 350;
const MEDIA_BYTES_PER_MS = 3000;
const MEDIA_PAUSE_MS = 100;

const QUERY = {
  action: 'query',
  prop: 'imageinfo',
  format: 'json',
  formatversion: '2',
  redirects: '1',
  maxlag: '5',
  iiprop: 'url|size|mime|thumbmime|extmetadata',
  iiurlwidth: THUMBNAIL_WIDTH,
  iiextmetadatalanguage: 'en',
  iiextmetadatafilter: 'Artist|Attribution|AuthorCount|LicenseShortName|NonFree|Restrictions',
};

const renamings = v.optional(v.array(v.object({ from: v.string(), to: v.string() })), []);
const RESULT = v.object({
  query: v.object({
    normalized: renamings,
    redirects: renamings,
    pages: v.array(v.looseObject({ title: v.optional(v.string()) })),
  }),
});

const titleOf = (file) => `File:${file}`;

function batchesOf(files) {
  const batches = [];
  let bytes = Infinity;
  for (const file of files) {
    const size = new URLSearchParams({ '': `${titleOf(file)}|` }).toString().length;
    if (bytes + size > MOST_TITLE_BYTES || batches.at(-1).length === MOST_TITLES) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1).push(file);
    bytes += size;
  }
  return batches;
}

/** Pages come in any order, under the title that normalising and then redirects lead to. */
function findPage({ normalized, redirects, pages }, file) {
  const renamed = new Map([...normalized, ...redirects].map(({ from, to }) => [from, to]));
  const trail = new Set([titleOf(file)]);
  for (const title of trail) if (renamed.has(title)) trail.add(renamed.get(title));
  return pages.find((page) => page.title === [...trail].at(-1));
}

// A batch never needs `continue`: within 50 titles, that only pages through older versions.
async function queryBatch({ client, commonsUrl }, files) {
  const source = 'Commons’ answer';
  const { bytes } = await client.get(commonsUrl, {
    query: { ...QUERY, titles: files.map(titleOf).join('|') },
    isThrottled: (answer) => ['maxlag', 'ratelimited'].includes(bodyFields(answer).error?.code),
  });
  await client.wait(API_PAUSE_MS);
  const json = parseJson(bytes, source);
  if (json?.error)
    throw new Error(`Commons refused the query: ${json.error.info ?? json.error.code}`);
  return checkShape(RESULT, json, source).query;
}

/** File name → its `imageinfo` with its present `title`. Missing files are left out. */
async function fetchFileInfo(services, files) {
  const found = new Map();
  // A bar separates titles, so no file has one in its name.
  const names = [...new Set(files)].filter((file) => !file.includes('|'));
  for (const batch of batchesOf(names)) {
    const result = await queryBatch(services, batch);
    for (const file of batch) {
      const page = findPage(result, file);
      if (page?.imageinfo?.[0]) found.set(file, { ...page.imageinfo[0], title: page.title });
    }
  }
  return found;
}

/** The bytes and media type of a `thumburl`, which must be used unchanged. */
async function fetchThumbnail({ client, mediaOrigins }, address) {
  if (!URL.canParse(address)) throw new UnavailableError('Commons could not scale it');
  const { bytes, headers } = await client.get(address, { origins: mediaOrigins });
  await client.wait(Math.max(MEDIA_PAUSE_MS, bytes.length / MEDIA_BYTES_PER_MS));
  return { bytes, type: headers.get('content-type')?.split(';')[0].trim().toLowerCase() };
}

module.exports = { fetchFileInfo, fetchThumbnail };
