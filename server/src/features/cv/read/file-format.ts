import { fileTypeFromBuffer } from 'file-type';
import { CvRefusalError } from '../refusals';

// An encrypted DOCX is a compound file, like a DOC, with a stream of this name.
const ENCRYPTED_PACKAGE = Buffer.from('EncryptedPackage', 'utf16le');

// The File Information Block starts a DOC's main stream, at a multiple of the mini sector size.
const MINI_SECTOR_SIZE = 64;
const FIB = { identifier: 0xa5ec, maxVersion: 0x0112, encryptedFlag: 0x0100 };

// PDF readers accept other bytes before the header.
const PDF_HEADER_SEARCH_LENGTH = 1_024;

function isEncryptedDoc(content: Buffer): boolean {
  for (let offset = 0; offset + MINI_SECTOR_SIZE <= content.length; offset += MINI_SECTOR_SIZE) {
    const identifier = content.readUInt16LE(offset);
    const version = content.readUInt16LE(offset + 2);
    const flags = content.readUInt16LE(offset + 10);
    if (identifier === FIB.identifier && version <= FIB.maxVersion)
      return (flags & FIB.encryptedFlag) !== 0;
  }
  return false;
}

/** Identifies a CV's format by its content, or throws a `CvRefusalError`. */
export async function detectFormat(content: Buffer): Promise<'pdf' | 'docx' | 'doc'> {
  const fileType = await fileTypeFromBuffer(content);
  if (fileType?.ext === 'cfb') {
    if (content.includes(ENCRYPTED_PACKAGE) || isEncryptedDoc(content))
      throw new CvRefusalError('locked');
    return 'doc';
  }
  // A truncated DOCX is detected as a plain ZIP file.
  if (fileType?.ext === 'docx' || (fileType?.ext === 'zip' && content.includes('word/')))
    return 'docx';
  if (content.subarray(0, PDF_HEADER_SEARCH_LENGTH).includes('%PDF-')) return 'pdf';
  throw new CvRefusalError(fileType?.mime.startsWith('image/') ? 'scanned' : 'unsupported');
}
