import { existsSync } from 'node:fs';
import { StartupError } from '@portal/server/settings';
import which from 'which';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...COMMANDS.map((command) => which.sync(command, { nothrow: true })), ...INSTALL_PATHS];
  const executablePath = candidates.find((candidate) => candidate && existsSync(candidate));
  if (!executablePath)
    throw new StartupError(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}
