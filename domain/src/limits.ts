export const PAGE_SIZE = 20;

/** Size limits. Lengths are in characters. */
export const LIMITS = {
  lineLength: 250,
  descriptionLength: 30_000,
  messageLength: 2_000,
  paragraphLength: 5_000,
  resumeEntryCount: 100,
  yearsExperience: 60,
  salaryNgn: 1_000_000_000,
  questionCount: 5,
  questionOptionCount: 12,
  searchedSkillCount: 20,
  checklistItemCount: 30,
  /** Applicants named by id in one move. A move by filter has no limit. */
  selectedApplicantCount: 5_000,
  interviewMinutes: 480,
  cvTextLength: 100_000,
  batchCallCount: 20,
  requestBytes: 1024 * 1024,
  fileBytes: 5 * 1024 * 1024,
  logoPixelCount: 50_000_000,
} as const;

export const SIGN_IN_LIMITS = {
  codeLifetimeMinutes: 10,
  attemptsPerCode: 5,
  unusedCodesPerHour: 5,
  unusedCodesPerDay: 20,
  sessionLifetimeDays: 90,
} as const;

export const RATE_LIMITS = {
  codesPerIpAddress: { count: 600, period: 'hour' },
  applications: { count: 100, period: 'hour' },
  publishedJobs: { count: 200, period: 'hour' },
  uploads: { count: 60, period: 'hour' },
  exports: { count: 600, period: 'hour' },
  reports: { count: 20, period: 'hour' },
  messages: { count: 60, period: 'minute' },
  outreachThreads: { count: 20, period: 'day' },
  verifiedOutreachThreads: { count: 200, period: 'day' },
  openedResumes: { count: 50, period: 'day' },
  verifiedOpenedResumes: { count: 500, period: 'day' },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
