// Expo's command line, set to work offline and with no telemetry, in any system's shell.
const { spawnSync } = require('node:child_process');
const { ROOT } = require('./paths');

const hasDesktop =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
const args = process.argv.slice(2);
// Hermes has no compiler for Linux on Arm.
if (args[0] === 'export' && process.platform === 'linux' && process.arch !== 'x64')
  args.push('--no-bytecode');

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
  cwd: ROOT,
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(hasDesktop ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
    ...process.env,
  },
});
process.exitCode = status ?? 1;
