import { execa, parseCommandString } from 'execa';

/** Runs `commands` in order, and exits with the status of the first that fails. */
export async function runCommands(commands: string[]): Promise<void> {
  for (const command of commands) {
    const { failed, exitCode } = await execa({
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    })`${parseCommandString(command)}`;
    if (failed) process.exit(exitCode ?? 1);
  }
}
