import { readFileSync } from 'node:fs';
import type { Industry } from '@portal/domain/companies';
import type { Discipline } from '@portal/domain/disciplines';
import type { JobInput } from '@portal/domain/jobs';

/** An occupation, from which both jobs and resumes are generated. */
export interface DemoRole {
  titles: string[];
  discipline: Discipline;
  /** Empty for a role that every industry hires. */
  industries: Industry[];
  typicalPayNgn: number;
  qualification: NonNullable<JobInput['minQualification']>;
  course: string;
  skills: string[];
  duties: string[];
}

export const ROLES = JSON.parse(
  readFileSync(new URL('roles.json', import.meta.url), 'utf8'),
) as DemoRole[];
