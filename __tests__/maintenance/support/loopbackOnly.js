// Loaded by the tests and by every script that they start, so that none can reach a live service.
const realFetch = globalThis.fetch;

globalThis.fetch = (address, options) =>
  new URL(address).hostname === '127.0.0.1'
    ? realFetch(address, options)
    : Promise.reject(new Error(`Tests may not contact ${address}`));
