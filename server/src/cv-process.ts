// A child process that reads one CV file from stdin and writes an `ExtractionResult` to stdout.
import { buffer } from 'node:stream/consumers';
import { extractCv } from './features/cv/extract-cv';
import type { ExtractionResult } from './features/cv/extraction-queue';
import { startWatchdog } from './features/cv/process-limits';
import { CvRefusalError } from './features/cv/refusals';

async function getResult(content: Buffer): Promise<ExtractionResult> {
  try {
    return { cv: await extractCv(content) };
  } catch (error) {
    if (error instanceof CvRefusalError) return { refusal: error.refusal };
    throw error;
  }
}

const [content] = await Promise.all([buffer(process.stdin), startWatchdog()]);
process.stdout.write(JSON.stringify(await getResult(content)));
