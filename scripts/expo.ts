import { execa, type Options, type ResultPromise } from 'execa';

/** Runs the Expo CLI in the app's directory, without its network calls. */
export function runExpo(commandArguments: string[], options: Options = {}): ResultPromise {
  return execa('expo', commandArguments, {
    cwd: 'app',
    preferLocal: true,
    stdio: 'inherit',
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
