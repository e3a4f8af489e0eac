const v = require('valibot');
const { name, version } = require('../../package.json');

const LIVE_ADDRESSES = {
  WHC001_URL: 'https://data.unesco.org/api/explore/v2.1/catalog/datasets/whc001',
  WIKIDATA_SPARQL_URL: 'https://query.wikidata.org/sparql',
  COMMONS_API_URL: 'https://commons.wikimedia.org/w/api.php',
  COMMONS_MEDIA_ORIGINS: 'https://thumb.wikimedia.org,https://upload.wikimedia.org',
};

const isWebAddress = (text) => /^https?:\/\//i.test(text) && URL.canParse(text);
const isEmailAddress = (text) => v.is(v.pipe(v.string(), v.rfcEmail()), text);

function checkedAddress(setting, text) {
  if (!isWebAddress(text.trim())) throw new Error(`${setting} is not a web address: “${text}”`);
  return text.trim().replace(/\/+$/, '');
}

function readContact(env) {
  const contact = env.WIKIMEDIA_CONTACT?.trim();
  if (!contact) return null;
  if (isEmailAddress(contact)) return contact;
  if (isWebAddress(contact)) return new URL(contact).href;
  throw new Error(`WIKIMEDIA_CONTACT is neither an email nor a web address: “${contact}”`);
}

/** Where the services are, and who is calling. An empty address is a fault, not the default. */
function readSettings(env) {
  const textOf = (setting) => env[setting] ?? LIVE_ADDRESSES[setting];
  const address = (setting) => checkedAddress(setting, textOf(setting));
  const contact = readContact(env);
  return {
    dataHubUrl: address('WHC001_URL'),
    sparqlUrl: address('WIKIDATA_SPARQL_URL'),
    commonsUrl: address('COMMONS_API_URL'),
    mediaOrigins: textOf('COMMONS_MEDIA_ORIGINS')
      .split(',')
      .map((text) => new URL(checkedAddress('COMMONS_MEDIA_ORIGINS', text)).origin),
    contact,
    userAgent: `${name}/${version}${contact ? ` (${contact})` : ''} node/${process.versions.node}`,
  };
}

module.exports = { isEmailAddress, readSettings };
