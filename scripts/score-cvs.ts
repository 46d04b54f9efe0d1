// Usage: npx tsx scripts/score-cvs.ts [DIRECTORY]
import { scoreCvs } from '../test/cv-score';

const results = await scoreCvs(process.argv[2] ?? 'server/test/fixtures/cvs');

for (const { fileName, kind, expected, actual } of results.filter((result) => !result.isCorrect))
  console.log(`${fileName}: ${kind}: expected "${expected}", got "${actual}"`);

for (const kind of [...new Set(results.map((result) => result.kind)), 'total']) {
  const fields = results.filter((result) => kind === 'total' || result.kind === kind);
  console.log(`${kind}: ${fields.filter((field) => field.isCorrect).length} of ${fields.length}`);
}
