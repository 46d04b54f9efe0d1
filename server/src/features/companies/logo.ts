import { LIMITS } from '@portal/domain/limits';
import { defineStrings } from '@portal/domain/strings';
import { fileTypeFromBuffer } from 'file-type';
import { createError } from '../../errors';
import type { FilePolicy } from '../files/routes';

const t = defineStrings('logo', {
  notImage: 'This file is not a picture that we can read. Choose a PNG, JPEG or WebP',
  unreadable:
    'This picture is damaged or larger than {{megapixels}} megapixels. Choose another one',
});

const LOGO_SIZE_PIXELS = 128;
const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/gif', 'image/avif'];

export const logoPolicy: FilePolicy = {
  kind: 'logo',
  uploaderRole: 'employer',
  canRead: 'public',
  async prepareContent(content) {
    const fileType = await fileTypeFromBuffer(content);
    if (!fileType || !IMAGE_TYPES.includes(fileType.mime))
      throw createError('UNSUPPORTED_MEDIA_TYPE', t('notImage'));
    // libvips takes about 30 MB, so a server loads it at its first logo.
    const { default: sharp } = await import('sharp');
    try {
      // sharp omits metadata from its output unless it is asked to keep it.
      const logo = await sharp(content, {
        autoOrient: true,
        failOn: 'error',
        limitInputPixels: LIMITS.logoPixelCount,
      })
        .resize(LOGO_SIZE_PIXELS, LOGO_SIZE_PIXELS, { fit: 'contain', background: 'white' })
        .flatten({ background: 'white' })
        .webp()
        .toBuffer();
      return { content: logo, contentType: 'image/webp' };
    } catch {
      throw createError(
        'BAD_REQUEST',
        t('unreadable', { megapixels: LIMITS.logoPixelCount / 1_000_000 }),
      );
    }
  },
};
