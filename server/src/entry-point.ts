import { existsSync } from 'node:fs';
import { StartupError } from './settings';

export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** Runs a command's `main`. A StartupError ends the process with a one-line message. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
