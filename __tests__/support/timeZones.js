import vm from 'node:vm';

// Jest hands tests a copy of `process`, on which TZ has no effect.
const { env } = vm.runInThisContext('process');
const original = env.TZ;

export const ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'UTC',
  'Europe/Paris',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];

export function setTimeZone(zone) {
  env.TZ = zone;
}

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});
