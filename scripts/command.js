/** Runs a script's work, and reports a failure as its message, with no stack trace. */
async function runCommand(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = { runCommand };
