import type { Role } from '@portal/domain/auth';
import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import type { Context } from '@portal/server/context';
import type { Viewer } from '@portal/server/features/auth/sessions';
import { appRouter } from '@portal/server/router';
import { Random } from './random';
import type { DemoRole } from './roles';

export interface DemoUser {
  viewer: Viewer;
  api: ReturnType<typeof appRouter.createCaller>;
}

export interface DemoSeeker extends DemoUser {
  role: DemoRole;
  resumeId: string;
}

export interface DemoJob {
  id: string;
  employer: DemoUser;
  role: DemoRole;
  ageDays: number;
}

export interface DemoEvent {
  ageDays: number;
  run: () => Promise<unknown>;
}

/** The state that the seeding steps share. The first employer and seeker are the demo accounts. */
export class Demo {
  readonly ctx: Context;
  readonly random = new Random(2027);
  readonly today: Date;
  readonly employers: DemoUser[] = [];
  readonly seekers: DemoSeeker[] = [];
  /** Open jobs only. */
  readonly jobs: DemoJob[] = [];
  private now: Date;

  constructor(ctx: Context) {
    this.today = this.now = ctx.clock.now();
    // Seeding replays weeks of activity at once, so it has no rate limits and sends no mail.
    this.ctx = {
      ...ctx,
      clock: { now: () => this.now },
      rateLimiter: { consume: () => Promise.resolve() },
      tasks: { ...ctx.tasks, enqueue: () => Promise.resolve() },
    };
  }

  /** Dates the calls that follow `dayCount` days before today. */
  setAge(dayCount: number): void {
    this.now = addMilliseconds(this.today, -dayCount * DAY_MS);
  }

  /** Runs `events` oldest first, so that rows listed by id are also in date order. */
  async replayEvents(events: DemoEvent[]): Promise<void> {
    for (const event of events.toSorted((first, second) => second.ageDays - first.ageDays)) {
      this.setAge(event.ageDays);
      await event.run();
    }
  }

  async createUser(email: string, role: Role | null): Promise<DemoUser> {
    const { id } = await this.ctx.db
      .insertInto('users')
      .values({ email, createdAt: this.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    const viewer: Viewer = {
      sessionId: '',
      userId: id,
      email,
      role,
      companyId: null,
      suspensionReason: null,
      isOperator: this.ctx.settings.operatorEmails.includes(email),
    };
    const api = appRouter.createCaller({
      ...this.ctx,
      ipAddress: '127.0.0.1',
      userAgent: 'demo',
      getViewer: () => Promise.resolve(viewer),
      setSessionCookie: () => undefined,
    });
    if (role) await api.auth.chooseRole({ role });
    return { viewer, api };
  }
}
