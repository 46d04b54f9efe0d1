import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

export const PROCESS_LIMITS = {
  timeoutMs: 30_000,
  // A decompressor can allocate tens of megabytes between two checks, and the total must stay under 400 MB.
  residentBytes: 280 * 1024 * 1024,
  checkIntervalMs: 2,
};

/** The watchdog writes this to stderr, followed by the resident size in bytes. */
export const MEMORY_LIMIT_MESSAGE = 'Resident memory limit exceeded:';

// Plain JavaScript, so that the thread needs neither a file of its own nor a TypeScript loader.
const WATCHDOG_SOURCE = `
  const { writeSync } = require('node:fs');
  const { workerData } = require('node:worker_threads');
  const killProcess = () => process.kill(process.pid, 'SIGKILL');

  setInterval(() => {
    const residentBytes = process.memoryUsage.rss();
    if (residentBytes <= workerData.residentBytes) return;
    writeSync(2, workerData.message + ' ' + residentBytes);
    killProcess();
  }, workerData.checkIntervalMs);

  // The parent enforces the timeout first. This one ends a process whose parent has died.
  setTimeout(killProcess, 2 * workerData.timeoutMs);
`;

/**
 * Kills the current process when it exceeds `PROCESS_LIMITS`. V8's heap limit does not count
 * buffers, and rlimits are not portable, so a thread measures while the main thread is busy.
 */
export async function startWatchdog(): Promise<void> {
  const worker = new Worker(WATCHDOG_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { ...PROCESS_LIMITS, message: MEMORY_LIMIT_MESSAGE },
  });
  await once(worker, 'online');
  worker.unref();
}
