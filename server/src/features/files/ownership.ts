import type { FileKind } from '@portal/domain/files';
import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../../context';
import { FieldValidationError } from '../../errors';

const t = defineStrings('fileOwnership', {
  notFound: 'We could not find this file. Upload it again',
});

interface FileReference {
  kind: FileKind;
  /** The input field that holds `key`. */
  field: string;
  key: string | null | undefined;
}

/** Throws unless `key` is absent or names a file of that kind which the user uploaded. */
export async function assertOwnsFile(
  ctx: Context,
  ownerUserId: string,
  { kind, field, key }: FileReference,
): Promise<void> {
  if (!key) return;
  await ctx.db
    .selectFrom('files')
    .select('key')
    .where((eb) => eb.and({ key, kind, ownerUserId }))
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new FieldValidationError({ [field]: t('notFound') }));
}
