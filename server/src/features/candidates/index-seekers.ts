import { maskContactDetails } from '@portal/domain/contact-masking';
import { DISCIPLINES } from '@portal/domain/disciplines';
import { STATES } from '@portal/domain/states';
import { extractTerms } from '@portal/domain/terms';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { formatTermVector } from '../../db/text-search';
import type { CandidateIndex, Resumes, SeekerProfiles } from '../../db/types';

const TOP_SKILL_COUNT = 4;

function removeContactDetails(text: string): string {
  return maskContactDetails(text, ' ');
}

/** Returns a tsvector in which each term's position is the 1-based index of its skill. */
function formatSkillVector(skills: string[]): string {
  return skills
    .flatMap((skill, index) => extractTerms(skill).map((term) => `'${term}':${index + 1}`))
    .join(' ');
}

function buildIndexRow(source: Selectable<SeekerProfiles & Resumes>): Insertable<CandidateIndex> {
  const primaryTexts = [
    source.fullName,
    source.headline,
    source.title,
    source.city,
    source.state ? STATES.getLabel(source.state) : '',
    ...source.skills,
    ...source.experience.map((entry) => entry.role),
  ].map(removeContactDetails);
  const otherTexts = [
    source.summary,
    ...source.disciplines.map(DISCIPLINES.getLabel),
    ...source.certifications,
    ...source.education.flatMap((entry) => [entry.school, entry.qualification]),
    ...source.experience.flatMap((entry) => [entry.employer, entry.details]),
  ].map(removeContactDetails);
  return {
    seekerId: source.seekerId,
    state: source.state,
    yearsExperience: source.yearsExperience,
    disciplines: source.disciplines,
    fullName: maskContactDetails(source.fullName),
    headline: maskContactDetails(source.headline || source.title),
    city: maskContactDetails(source.city),
    topSkills: source.skills.slice(0, TOP_SKILL_COUNT).map((skill) => maskContactDetails(skill)),
    primaryTerms: formatTermVector(primaryTexts),
    allTerms: formatTermVector([...primaryTexts, ...otherTexts]),
    skillTerms: formatSkillVector(source.skills.map(removeContactDetails)),
  };
}

/** Adds, updates or removes the index rows of `seekerIds`. Call it in the write's transaction. */
export async function indexSeekers(ctx: Context, seekerIds: string[]): Promise<void> {
  const sources = await ctx.db
    .selectFrom('seekerProfiles')
    .innerJoin('resumes', 'resumes.id', 'seekerProfiles.defaultResumeId')
    .selectAll()
    .where(isAnyOf('userId', seekerIds))
    .where((eb) => eb.and({ openToWork: true, isComplete: true }))
    .execute();
  const rows = sources.map(buildIndexRow);

  const indexedIds = new Set(sources.map((source) => source.seekerId));
  const removedIds = seekerIds.filter((seekerId) => !indexedIds.has(seekerId));
  if (removedIds.length > 0)
    await ctx.db.deleteFrom('candidateIndex').where('seekerId', 'in', removedIds).execute();

  if (!rows[0]) return;
  const newValues = Object.fromEntries(
    Object.keys(rows[0]).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await ctx.db
    .insertInto('candidateIndex')
    .values(rows)
    .onConflict((conflict) => conflict.column('seekerId').doUpdateSet(newValues))
    .execute();
}
