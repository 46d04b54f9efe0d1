import { defineEnumeration, type ValueOf } from '@portal/domain/strings';

export const CV_REFUSALS = defineEnumeration('cvRefusals', {
  unsupported: 'This is not a PDF or Word file. Save your CV as PDF, DOCX or DOC and try again',
  scanned:
    'This file is a scan or a photo, so it has no text that we can read. Choose the Word file, or a PDF saved from it',
  locked: 'This file is locked with a password. Save a copy without the password and try again',
  damaged: 'This file is damaged, so we could not open it. Save or download it again',
  noText:
    'This document has no text that we can read. It may be blank, or hold only a scan of your CV',
  notCv: 'We found no experience, education or skills in this file. Check that it is your CV',
  tooLarge: 'This file is too large once opened. Save a simpler copy of your CV and try again',
  timeout: 'This file took too long to read. Save a simpler copy of your CV and try again',
});

export type CvRefusal = ValueOf<typeof CV_REFUSALS>;

export class CvRefusalError extends Error {
  constructor(readonly refusal: CvRefusal) {
    super(`The CV was refused: ${refusal}`);
  }
}
