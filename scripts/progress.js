const BAR_WIDTH = 24;
const LOG_STEPS = 10;

/** An `onProgress(done, total)` that draws a bar in a terminal, and a few lines in a log. */
function progressDisplay(label, stream = process.stdout) {
  let loggedStep = -1;
  return (done, total) => {
    const share = total ? done / total : 1;
    const line = `${label} [${'#'.repeat(share * BAR_WIDTH).padEnd(BAR_WIDTH, '.')}] ${done}/${total}`;
    const step = Math.floor(share * LOG_STEPS);
    if (stream.isTTY) stream.write(`\r${line}${done === total ? '\n' : ''}`);
    else if (step > loggedStep) stream.write(`${line}\n`);
    loggedStep = step;
  };
}

module.exports = { progressDisplay };
