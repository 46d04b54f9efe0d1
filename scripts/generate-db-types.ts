import { openDatabase } from '@portal/server/db/connection';
import { runEntryPoint } from '@portal/server/entry-point';
import { createLogger } from '@portal/server/services/logger';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from '../dev/databases';

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase();
  try {
    const { db } = await openDatabase(database.url, createLogger('error'));
    await generate({
      db,
      dialect: new PostgresDialect({ dateParser: 'string' }),
      outFile: 'server/src/db/types.ts',
      camelCase: true,
      customImports: {
        Answer: '@portal/domain/questions',
        EducationEntry: '@portal/domain/resumes',
        ExperienceEntry: '@portal/domain/resumes',
        FitReason: '@portal/domain/fit',
        Question: '@portal/domain/questions',
        ResumeSnapshot: '@portal/domain/applications',
      },
      // A JSON column is read as its parsed value and written as a string.
      overrides: {
        columns: {
          'applicant_rankings.fit_reasons': 'ColumnType<FitReason[], string, string>',
          'applications.answers': 'ColumnType<Answer[], string | undefined, string>',
          'applications.resume_snapshot':
            'ColumnType<ResumeSnapshot | null, string | null, string | null>',
          'jobs.questions': 'ColumnType<Question[], string | undefined, string>',
          'resumes.education': 'ColumnType<EducationEntry[], string, string>',
          'resumes.experience': 'ColumnType<ExperienceEntry[], string, string>',
        },
      },
    });
    await db.destroy();
  } finally {
    await database.drop();
  }
});
