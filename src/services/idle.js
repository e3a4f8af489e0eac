/** Runs `step` between frames until it returns true. Returns a function that stops it. */
export function runInSteps(step) {
  const next = () => {
    if (!step()) timer = setTimeout(next, 0);
  };
  let timer = setTimeout(next, 0);
  return () => clearTimeout(timer);
}
