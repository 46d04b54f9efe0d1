import { COLORS } from '@portal/domain/design-tokens';
import { defineEnumeration } from '@portal/domain/strings';

const { text, textMuted, primary } = COLORS.light;

/** Each style has a font size of its own, by which `parseExportedCv` identifies its text. */
export const TEXT_STYLES = {
  name: { fontSize: 22.5, isBold: true, color: text },
  headline: { fontSize: 12.25, isBold: false, color: primary },
  contact: { fontSize: 8.75, isBold: false, color: textMuted },
  heading: { fontSize: 9.75, isBold: true, color: primary },
  entryTitle: { fontSize: 10.75, isBold: true, color: text },
  entrySubtitle: { fontSize: 9.5, isBold: false, color: textMuted },
  entryDate: { fontSize: 8.5, isBold: false, color: textMuted },
  body: { fontSize: 9.25, isBold: false, color: text },
  resumeTitle: { fontSize: 7.25, isBold: false, color: textMuted },
  pageNumber: { fontSize: 7, isBold: false, color: textMuted },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

/** The distance between baselines in a paragraph, as a multiple of the font size. */
export const LINE_HEIGHT = 1.45;
/** Extra points after a typed line break, which distinguish it from a wrapped line. */
export const PARAGRAPH_GAP = 3;
export const LIST_BULLET = '•';
export const ITEM_SEPARATOR = ` ${LIST_BULLET} `;

export const SECTION_HEADINGS = defineEnumeration('cvSectionHeadings', {
  summary: 'SUMMARY',
  experience: 'EXPERIENCE',
  education: 'EDUCATION',
  skills: 'SKILLS',
  certifications: 'CERTIFICATIONS',
});
