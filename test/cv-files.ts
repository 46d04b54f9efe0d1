import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

export const CV_WITHOUT_SUMMARY = `CURRICULUM VITAE
PERSONAL DATA
Name:\tỌláyínká Adébáyọ̀
Date of Birth:\t14th May, 1996
Marital Status:\tSingle
Religion:\tChristianity
State of Origin:\tEkiti State
Address:\t12 Allen Avenue, Ikeja, Lagos State
Phone:\t0803 555 0142
INSTITUTIONS ATTENDED WITH DATES
University of Ilorin, Ilorin\t2014 – 2018
QUALIFICATIONS OBTAINED WITH DATES
B.Sc. Accounting\t2018
WORK EXPERIENCE
Accounts Officer, Ojamart Stores Ltd, Ikeja\tMarch 2021 till date
• Reconciled daily sales of ₦4,000,000 across six branches
Audit Assistant (NYSC), Ɗanjuma & Co., Kano\tNov. 2018 – Oct. 2019
SKILLS
Excel, Bookkeeping, Payroll, Sage 50
REFEREES
Mr. Emeka Nwosu, Branch Manager, 0802 555 0177`;

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const DOCUMENT_PATH = 'word/document.xml';
const DOCUMENT_START =
  '<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>';
const CONTENT_TYPES = `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Override PartName="/${DOCUMENT_PATH}" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`;

const MEGABYTE = 1024 * 1024;
const BOMB_MEGABYTES = 2_000;

function addTextFile(zip: Zip, path: string, text: string): void {
  const file = new ZipDeflate(path);
  zip.add(file);
  file.push(Buffer.from(text), true);
}

function buildPackage(addDocument: (zip: Zip) => void): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  addTextFile(zip, '[Content_Types].xml', CONTENT_TYPES);
  addDocument(zip);
  zip.end();
  return Buffer.concat(chunks);
}

/** Builds a DOCX with one paragraph for each line of `text`. */
export function buildDocx(text: string): Buffer {
  const paragraphs = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\t', '</w:t><w:tab/><w:t>')
    .split('\n')
    .map((line) => `<w:p><w:r><w:t>${line}</w:t></w:r></w:p>`);
  const xml = `${DOCUMENT_START}${paragraphs.join('')}</w:body></w:document>`;
  return buildPackage((zip) => addTextFile(zip, DOCUMENT_PATH, xml));
}

/** Returns 2 MB of DEFLATE data that inflates to 2 GB. A fully flushed block can be repeated. */
function buildDeflateBomb(): Buffer<ArrayBuffer> {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  return Buffer.concat([...Array<Buffer>(BOMB_MEGABYTES).fill(block), deflateRawSync('')]);
}

export function buildDocxBomb(): Buffer {
  return buildPackage((zip) => {
    const file: ZipInputFile = {
      filename: DOCUMENT_PATH,
      compression: 8,
      size: BOMB_MEGABYTES * MEGABYTE,
      crc: 0,
    };
    zip.add(file);
    file.ondata?.(null, buildDeflateBomb(), true);
  });
}

export function buildPdfBomb(): Buffer {
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  const stream = Buffer.concat([zlibHeader, buildDeflateBomb()]);
  const start = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R >> endobj
4 0 obj << /Filter /FlateDecode /Length ${stream.length} >> stream\n`;
  const end = '\nendstream endobj\ntrailer << /Root 1 0 R >>\n%%EOF\n';
  return Buffer.concat([Buffer.from(start), stream, Buffer.from(end)]);
}
