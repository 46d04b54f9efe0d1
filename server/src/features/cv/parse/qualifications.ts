import { createWordPattern } from './words';

export type EducationLevel = 'primary' | 'secondary' | 'tertiary';

// Case-sensitive, because "MA", "BA" and "ND" in other cases are parts of names.
const ABBREVIATION =
  /(?<![\p{L}.])(?:[BM]\.? ?(?:S[Cc]|Eng|ENG|Tech|TECH|E[Dd]|Pharm|Agric|Phil|N\.?Sc|MLS|Com|Res|Arch|Des|F\.?A|B\.?A|SN|SW)|[BM]\.[AS]|[BM][AS](?= \S)|^B[AS]$|A\.B(?=\. )|EMBA|MPH|MPA|MBBS|DVM|LL\.?[BM]|B\.?L|P[Hh]\.? ?D|PGDE?|[HO]\.?N\.?D|N\.?D(?!$)|N\.?C\.?E|R[NM])(?!\p{L})|^ND$/u;
const TERTIARY = createWordPattern(`
  bachelors? masters? doctor doctorate diploma degree barrister registered\\s(?:nurse|midwife)
  certificate\\sin\\seducation ijmb a.?\\s?levels?
`);
const SECONDARY = createWordPattern(`
  w?a?s\\.?s\\.?c\\.?e wasce waec neco gce i?gcse nabteb jsce bece o.?\\s?levels?
  (?:secondary|senior|african)\\s(?:school\\s)?(?:leaving\\s)?cert\\w* examinations?\\scouncil
`);
const PRIMARY = createWordPattern(
  `f\\.?s\\.?l\\.?c (?:first|primary)\\s(?:school\\s)?(?:leaving|living|cert\\w*)`,
);

/** Returns the level of an academic qualification, or null if `text` does not name one. */
export function getQualificationLevel(text: string): EducationLevel | null {
  if (PRIMARY.test(text)) return 'primary';
  if (SECONDARY.test(text)) return 'secondary';
  return ABBREVIATION.test(text) || TERTIARY.test(text) ? 'tertiary' : null;
}

export function getSchoolLevel(name: string): EducationLevel {
  if (/primary|nursery/i.test(name)) return 'primary';
  return /universit|polytechnic|institute|(?:college|school) of|law school/i.test(name)
    ? 'tertiary'
    : 'secondary';
}
