import { execFile } from 'node:child_process';
import { defineStrings } from '@portal/domain/strings';
import fastq from 'fastq';
import type { Context } from '../../context';
import { createError } from '../../errors';
import { CV_PROCESS_PATH } from '../../paths';
import type { ParsedCv } from './parse/parse-cv';
import { MEMORY_LIMIT_MESSAGE, PROCESS_LIMITS } from './process-limits';
import type { CvRefusal } from './refusals';

const t = defineStrings('cvQueue', {
  busy: 'We are reading many CVs right now. Try again in a minute',
});

const CONCURRENCY = 2;
// Each waiting file holds up to 5 MB of the server's memory.
const MAX_QUEUE_LENGTH = 20;
const MAX_OUTPUT_BYTES = 8 * 1024 * 1024;

export type ExtractionResult = { cv: ParsedCv } | { refusal: CvRefusal };

export type ExtractCv = (content: Buffer) => Promise<ExtractionResult>;

function runProcess(
  logger: Context['logger'],
  timeoutMs: number,
  content: Buffer,
): Promise<ExtractionResult> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      process.execPath,
      [...process.execArgv, CV_PROCESS_PATH],
      // The empty environment keeps the server's secrets from code that parses untrusted files.
      {
        env: {},
        timeout: timeoutMs,
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_BYTES,
        windowsHide: true,
      },
      (error, stdout, stderr) => {
        if (!error) {
          // A library may have logged to stdout before the result, which is the last line.
          resolve(JSON.parse(stdout.slice(stdout.lastIndexOf('\n') + 1)) as ExtractionResult);
        } else if (stderr.includes(MEMORY_LIMIT_MESSAGE)) {
          logger.warn(
            { residentBytes: Number(stderr.split(MEMORY_LIMIT_MESSAGE)[1]) },
            'CV process exceeded its memory limit',
          );
          resolve({ refusal: 'tooLarge' });
        } else if (error.killed) {
          resolve({ refusal: 'timeout' });
        } else {
          reject(new Error('The CV process failed', { cause: error }));
        }
      },
    );
    // A child that exits before reading causes EPIPE here; the callback reports the exit itself.
    child.stdin?.on('error', () => undefined).end(content);
  });
}

/** Returns a function that reads each CV in a child process of its own, two at a time. */
export function createExtractionQueue(
  logger: Context['logger'],
  timeoutMs = PROCESS_LIMITS.timeoutMs,
): ExtractCv {
  const queue = fastq.promise(
    (content: Buffer) => runProcess(logger, timeoutMs, content),
    CONCURRENCY,
  );
  return async (content) => {
    if (queue.length() >= MAX_QUEUE_LENGTH) throw createError('TOO_MANY_REQUESTS', t('busy'));
    return queue.push(content);
  };
}
