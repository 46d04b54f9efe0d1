import { defineStrings } from '@portal/domain/strings';
import { fileTypeFromBuffer } from 'file-type';
import { createError } from '../../errors';
import type { FilePolicy } from '../files/routes';

const t = defineStrings('certificate', {
  wrongType: 'This file is not a PDF, JPEG or PNG. Choose another one',
});

const CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const certificatePolicy: FilePolicy = {
  kind: 'certificate',
  uploaderRole: 'employer',
  canRead: (_ctx, viewer) => viewer.isOperator,
  async prepareContent(content) {
    const fileType = await fileTypeFromBuffer(content);
    if (!fileType || !CONTENT_TYPES.includes(fileType.mime))
      throw createError('UNSUPPORTED_MEDIA_TYPE', t('wrongType'));
    return { content, contentType: fileType.mime };
  },
};
