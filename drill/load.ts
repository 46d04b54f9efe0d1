import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Stage } from '@portal/domain/applications';
import { TRPCClientError } from '@trpc/client';
import {
  createClient,
  createEmployer,
  createResume,
  createSeeker,
  JOB,
  PDF_CONTENT,
  uploadFile,
  type Backend,
  type Client,
  type User,
} from '../test/builders';

const MAX_ATTEMPTS = 150;
const RETRY_DELAY_MS = 200;
/** Keeps each account under its hourly upload limit. */
const MAX_ROUNDS = 50;
const ROUND_PAUSE_MS = 1_000;

/** Every write that a server acknowledged. */
export class Ledger {
  readonly jobIds: string[] = [];
  readonly applications: { id: string; stages: Stage[] }[] = [];
  readonly messageBodies: string[] = [];
  readonly files: { key: string; content: string; owner: User }[] = [];
  retryCount = 0;
}

export interface Pair {
  employer: User;
  seeker: User;
  resumeId: string;
}

export async function createPair(backend: Backend): Promise<Pair> {
  const [employer, seeker] = await Promise.all([createEmployer(backend), createSeeker(backend)]);
  return { employer, seeker, resumeId: (await createResume(seeker)).id };
}

/** Sends writes to the servers in turn, retrying each as the app would, and records them in the ledger. */
export class Load {
  readonly ledger = new Ledger();
  private requestCount = 0;

  constructor(
    private readonly servers: Backend[],
    private readonly signal: AbortSignal,
  ) {}

  async runPair(pair: Pair): Promise<void> {
    for (let round = 0; round < MAX_ROUNDS && !this.signal.aborted; round++) {
      await this.runRound(pair);
      await setTimeout(2 * ROUND_PAUSE_MS * Math.random());
    }
  }

  private async runRound({ employer, seeker, resumeId }: Pair): Promise<void> {
    const { ledger } = this;
    const requestId = randomUUID();
    const { id: jobId } = await this.callWithRetries(employer, ({ api }) =>
      api.jobs.create.mutate({ ...JOB, requestId }),
    );
    await this.callWithRetries(employer, ({ api }) => api.jobs.publish.mutate({ id: jobId }));
    ledger.jobIds.push(jobId);

    const content = PDF_CONTENT.toString() + requestId;
    const key = await this.callWithRetries(seeker, (client) =>
      uploadFile(client, 'resume', Buffer.from(content)),
    );
    ledger.files.push({ key, content, owner: seeker });

    const id = await this.callWithRetries(seeker, (client) => applyOnce(client, jobId, resumeId));
    const stages: Stage[] = [];
    ledger.applications.push({ id, stages });

    for (const [stage, sender] of [
      ['reviewed', employer],
      ['shortlisted', seeker],
    ] as const) {
      await this.callWithRetries(employer, ({ api }) =>
        api.applications.setStage.mutate({ id, stage }),
      );
      stages.push(stage);
      const body = randomUUID();
      await this.callWithRetries(sender, ({ api }) =>
        api.messages.send.mutate({ applicationId: id, body, requestId: body }),
      );
      ledger.messageBodies.push(body);
    }
  }

  private async callWithRetries<Result>(
    user: User,
    call: (client: Client) => Promise<Result>,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await call(
          createClient(
            this.servers[this.requestCount++ % this.servers.length] as Backend,
            user.token,
          ),
        );
      } catch (error) {
        if (attempt === MAX_ATTEMPTS) throw error;
        this.ledger.retryCount++;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }
}

/** "Already applied" acknowledges an earlier attempt whose response was lost. */
async function applyOnce({ api }: Client, jobId: string, resumeId: string): Promise<string> {
  try {
    return (await api['applications.apply'].mutate({ jobId, resumeId })).id;
  } catch (error) {
    const isConflict =
      error instanceof TRPCClientError &&
      (error.data as { code: string } | undefined)?.code === 'CONFLICT';
    const application = isConflict ? (await api.jobs.get.query({ id: jobId })).application : null;
    if (!application) throw error;
    return application.id;
  }
}
