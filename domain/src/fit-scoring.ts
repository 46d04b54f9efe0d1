import type { ResumeSnapshot } from './applications';
import type { FitReason, MustHaveReason, MustHaveStatus, ResumeReason } from './fit';
import type { JobInput } from './jobs';
import {
  getAnswerError,
  isExpectedAnswer,
  isMustHave,
  type Answer,
  type Question,
} from './questions';
import { extractTerms, parseKeyword, type KeywordPart } from './terms';

/** The fields of a job on which fit depends. */
export const FIT_FIELDS = [
  'title',
  'description',
  'requirements',
  'experienceLevel',
  'workMode',
  'state',
  'otherStates',
  'isNationwide',
  'questions',
] as const;

export type FitJob = Pick<Required<JobInput>, (typeof FIT_FIELDS)[number]>;

const MIN_YEARS = { entry: 0, mid: 2, senior: 5 };
const MAX_SCORED_SKILL_COUNT = 5;

// A resume earns at most 100 points, so it only orders applicants whose must-haves are equal.
const RESUME_POINTS = { skills: 8, role: 25, experience: 20, location: 15 };
const POINTS_PER_MUST_HAVE = 1_000;
const STATUS_POINTS = { met: 20_000, unanswered: 10_000, missed: 0 };

/** Words of a job title that give a rank or a contract type and not the kind of work. */
const GENERIC_TITLE_TERMS = new Set(
  `junior senior head lead chief assistant associate trainee intern graduate entry level manager
  officer executive supervisor specialist representative staff experienced remote contract`
    .split(/\s+/)
    .flatMap(extractTerms),
);

interface Applicant {
  resumeSnapshot: ResumeSnapshot;
  answers: Answer[];
  /** The result of the previous scoring, when the job has been edited since. */
  fitReasons?: FitReason[];
}

interface Fit {
  fitScore: number;
  mustHaveStatus: MustHaveStatus;
  fitReasons: FitReason[];
}

function isPartInTerms({ alternatives }: KeywordPart, terms: Set<string>): boolean {
  return alternatives.some((alternative) => alternative.every((term) => terms.has(term)));
}

/** An answer to an earlier wording keeps its result, because the new wording may mean otherwise. */
function checkMustHave(question: Question, applicant: Applicant): MustHaveReason | undefined {
  const answer = applicant.answers.find(({ questionId }) => questionId === question.id);
  if (!answer) return undefined;
  if (answer.text !== question.text || getAnswerError(question, answer.value) !== null) {
    return applicant.fitReasons
      ?.filter((reason) => reason.kind === 'mustHave')
      .find(({ questionId }) => questionId === question.id);
  }
  const isMet = isExpectedAnswer(question, answer.value);
  return { kind: 'mustHave', questionId: question.id, isMet };
}

function getMustHaveStatus(reasons: MustHaveReason[], mustHaveCount: number): MustHaveStatus {
  if (reasons.some(({ isMet }) => !isMet)) return 'missed';
  return reasons.length < mustHaveCount ? 'unanswered' : 'met';
}

function checkSkills(advertTerms: Set<string>, resume: ResumeSnapshot): ResumeReason {
  const matches = resume.skills
    .filter((skill) => {
      const parts = parseKeyword(skill);
      return parts.length > 0 && parts.every((part) => isPartInTerms(part, advertTerms));
    })
    .slice(0, MAX_SCORED_SKILL_COUNT);
  return { kind: 'skills', isMet: matches.length > 0, matches };
}

function checkRole(titleParts: KeywordPart[], resume: ResumeSnapshot): ResumeReason | undefined {
  if (titleParts.length === 0) return undefined;
  const entry = resume.experience.find(({ role }) => {
    const roleTerms = new Set(extractTerms(role));
    const sharedParts = titleParts.filter((part) => isPartInTerms(part, roleTerms));
    return sharedParts.length >= titleParts.length / 2;
  });
  return { kind: 'role', isMet: entry !== undefined, matches: entry && [entry.role] };
}

function checkExperience(job: FitJob, resume: ResumeSnapshot): ResumeReason | undefined {
  const minYears = MIN_YEARS[job.experienceLevel];
  if (minYears === 0 || resume.yearsExperience === null) return undefined;
  return { kind: 'experience', isMet: resume.yearsExperience >= minYears };
}

function checkLocation(job: FitJob, { state }: ResumeSnapshot): ResumeReason | undefined {
  if (job.workMode === 'remote' || job.isNationwide || state === null) return undefined;
  return { kind: 'location', isMet: state === job.state || job.otherStates.includes(state) };
}

function getPoints(reason: FitReason): number {
  if (!reason.isMet) return 0;
  if (reason.kind === 'mustHave') return POINTS_PER_MUST_HAVE;
  return RESUME_POINTS[reason.kind] * (reason.matches?.length ?? 1);
}

/** Parses the advert once, and returns a function that scores an applicant against it. */
export function createFitScorer(job: FitJob): (applicant: Applicant) => Fit {
  const mustHaves = job.questions.filter(isMustHave);
  const advertTerms = new Set([job.title, job.description, job.requirements].flatMap(extractTerms));
  // Text after a bracket, a comma or a dash usually names a location or a unit.
  const titleParts = parseKeyword(job.title.replace(/(\(|,| [-–] ).*/, '')).filter(
    (part) => !isPartInTerms(part, GENERIC_TITLE_TERMS),
  );

  return (applicant) => {
    const resume = applicant.resumeSnapshot;
    const mustHaveReasons = mustHaves.flatMap(
      (question) => checkMustHave(question, applicant) ?? [],
    );
    const mustHaveStatus = getMustHaveStatus(mustHaveReasons, mustHaves.length);
    const fitReasons = [
      ...mustHaveReasons,
      checkRole(titleParts, resume),
      checkExperience(job, resume),
      checkLocation(job, resume),
      checkSkills(advertTerms, resume),
    ].filter((reason) => reason !== undefined);
    const fitScore = fitReasons.reduce(
      (sum, reason) => sum + getPoints(reason),
      STATUS_POINTS[mustHaveStatus],
    );
    return { fitScore, mustHaveStatus, fitReasons };
  };
}
