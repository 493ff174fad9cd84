// Compiles the iOS and Android bundles, which catches imports that only the web accepts.
import { bin, EXPO_ENV, installIfNeeded, MOBILE, run } from './project.js';

installIfNeeded();

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
run(process.execPath, [bin('expo/bin/cli'), 'export', '--platform', 'ios', '--platform', 'android', ...bytecode], {
  cwd: MOBILE,
  env: EXPO_ENV,
});
