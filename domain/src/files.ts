import { LIMITS } from './limits';
import { defineStrings } from './strings';

const t = defineStrings('files', {
  tooLarge: 'This file is larger than {{megabytes}} MB. Choose a smaller one',
});

export const ACCOUNT_EXPORT_PATH = '/api/account/export';

export type FileKind = 'logo' | 'resume' | 'certificate';

export function getUploadPath(kind: FileKind): string {
  return `/api/files/${kind}`;
}

export function getFilePath(kind: FileKind, key: string): string {
  return `${getUploadPath(kind)}/${key}`;
}

export function getFileTooLargeMessage(): string {
  return t('tooLarge', { megabytes: LIMITS.fileBytes / 1024 / 1024 });
}
