import { runCommands } from './run-commands';

await runCommands([
  'prettier --check --cache .',
  'tsc',
  'tsc --project app',
  'eslint --max-warnings 0',
  'knip',
]);
