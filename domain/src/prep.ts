import { object, type InferType } from 'yup';
import { createIntegerSchema, createTextSchema, lineSchema } from './fields';
import { LIMITS } from './limits';
import { defineStrings } from './strings';
import { cleanLine, deduplicateLines } from './text';

const t = defineStrings('prep', {
  titleRequired: 'Enter a title',
  bodyRequired: 'Write the article',
  orderRequired: 'Enter a number',
  tooManyItems: 'Use {{count}} lines or fewer',
  itemTooLong: 'Keep each line to {{count}} characters or fewer',
});

/** Returns the distinct, non-empty lines of `checklist`. */
export function parseChecklist(checklist: string): string[] {
  return deduplicateLines(checklist.split('\n').map(cleanLine));
}

/** Returns the `tickedItems` that are still in `checklist`. */
export function getCurrentTicks(checklist: string, tickedItems: string[]): string[] {
  return parseChecklist(checklist).filter((item) => tickedItems.includes(item));
}

export const articleSchema = object({
  title: lineSchema.required(() => t('titleRequired')),
  summary: lineSchema,
  body: createTextSchema(LIMITS.descriptionLength).required(() => t('bodyRequired')),
  checklist: createTextSchema(LIMITS.paragraphLength)
    .test(
      'itemCount',
      () => t('tooManyItems', { count: LIMITS.checklistItemCount }),
      (checklist = '') => parseChecklist(checklist).length <= LIMITS.checklistItemCount,
    )
    .test(
      'itemLength',
      () => t('itemTooLong', { count: LIMITS.lineLength }),
      (checklist = '') =>
        parseChecklist(checklist).every((item) => item.length <= LIMITS.lineLength),
    ),
  order: createIntegerSchema(0, 9_999).required(() => t('orderRequired')),
});

export type ArticleInput = InferType<typeof articleSchema>;
