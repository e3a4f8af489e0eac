/** Defers work until its result is first wanted, and keeps the result. */
export function once(create) {
  let result;
  return () => (result ??= create());
}
