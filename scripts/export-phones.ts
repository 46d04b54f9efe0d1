import { runExpo } from './expo';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runExpo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  'dist/phones',
  ...bytecodeFlags,
]);
