/** After a delay, runs `step` between frames until it returns true. Returns a function that stops it. */
export function runInSteps(delayMs, step) {
  const next = () => {
    if (!step()) timer = setTimeout(next, 0);
  };
  let timer = setTimeout(next, delayMs);
  return () => clearTimeout(timer);
}
