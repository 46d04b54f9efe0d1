// Vitest compiles TypeScript only in its own process. The server's child processes inherit
// `process.execArgv`, so this gives them the loader that `tsx` gives them in development.
process.execArgv.push('--import', 'tsx');
