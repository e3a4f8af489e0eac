// NetInfo's web side misses the online and offline events in Chromium.
const EVENTS = ['online', 'offline'];

export function watchOffline(listener) {
  const report = () => listener(navigator.onLine === false);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
