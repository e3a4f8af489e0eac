const { execFileSync } = require('node:child_process');

// In a process of its own, because Jest would try to transform the build's ES modules.
module.exports = () => {
  execFileSync(process.execPath, [require.resolve('../../scripts/fixture.js')], {
    stdio: 'inherit',
  });
};
