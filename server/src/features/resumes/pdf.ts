import { defineStrings } from '@portal/domain/strings';
import { fileTypeFromBuffer } from 'file-type';
import { createError } from '../../errors';
import { canReadCandidatePdf } from '../candidates/access';
import type { FilePolicy } from '../files/routes';

const t = defineStrings('resumePdf', {
  notPdf: 'This file is not a PDF. Save it as a PDF and try again',
});

export const resumePdfPolicy: FilePolicy = {
  kind: 'resume',
  uploaderRole: 'seeker',

  async prepareContent(content) {
    const fileType = await fileTypeFromBuffer(content);
    if (fileType?.mime !== 'application/pdf')
      throw createError('UNSUPPORTED_MEDIA_TYPE', t('notPdf'));
    return { content, contentType: fileType.mime };
  },

  async canRead(ctx, viewer, key) {
    const application = await ctx.db
      .selectFrom('applications')
      .innerJoin('jobs', 'jobs.id', 'applications.jobId')
      .select('applications.id')
      .where('applications.pdfKey', '=', key)
      .where('jobs.companyId', '=', viewer.companyId)
      .executeTakeFirst();
    return application !== undefined || canReadCandidatePdf(ctx, viewer.companyId, key);
  },
};
