import type { Line } from '../read/document';

const PRIVATE_LABELS = [
  /(?:date|day|year|place) (?:\w+ ){0,2}of birth.*|birth ?(?:date|day|place|year)|d ?o ?b|born|age/,
  /religion|religious (?:affiliation|beliefs?)|denomination|faith/,
  /marital(?: \w+)?|(?:civil |family )?status|maiden name|(?:no|number) of children/,
  /(?:state|place|town|country|l ?g ?a) of ori\w+.*|origin|(?:home )?state|(?:state )?l ?g ?a/,
  /local gov(?:t|ernment)(?: area)?(?: of origin)?|home ?town|permanent (?:home )?address/,
  /(?:.* of )?next of kin.*|kin s .*/,
  /sex|gender|tribe|nationality|genotype|blood group|height|weight|health status|nin|bvn/,
];

const LABELS = {
  private: new RegExp(PRIVATE_LABELS.map((pattern) => pattern.source).join('|')),
  fullName: /(?:full )?names?|names? in full/,
  surname: /surname|last name|family name/,
  firstName: /first ?name|given names?|forenames?/,
  middleName: /(?:middle|other) ?names?/,
  address:
    /(?:(?:contact|residential|home|current|postal|house|present) )?address|location|(?:(?:state|place|city) of )?residence/,
  phone: /(?:phone|mobile|tel|telephone|gsm|cell|whatsapp)(?: phone)?(?: nos?| numbers?)?/,
  email: /e ?mail(?: address)?/,
  employer:
    /(?:name of )?(?:employer|company|organi[sz]ation|establishment|firm)s?(?: name| and address| address)?|place of (?:work|primary assignment)(?: ppa)?|ppa/,
  role: /(?:job )?(?:position|post|role|title|designation|rank)(?: held)?/,
  period:
    /dates?|period|duration|years?(?: (?:obtained|attended|awarded|of graduation))?|dates? (?:obtained|attended|awarded)|from|to|from to/,
  details:
    /(?:(?:key|main|major|job) )?(?:duties|responsibilit(?:y|ies)|description|functions)(?: (?:and )?(?:responsibilities|achievements|performed))?/,
  school: /(?:name of )?(?:school|institution)s?(?: attended)?/,
  qualification: /(?:qualification|certificate|degree)s?(?: (?:obtained|awarded))?|award/,
  course: /course(?: of study)?|discipline|field of study/,
  grade: /grade|class(?: of degree)?|c?gpa|result/,
  rowNumber: /s ?no?|no/,
};

export type LabelField = keyof typeof LABELS;

const LABEL_PATTERNS = Object.entries(LABELS).map(
  ([field, pattern]) => [field as LabelField, new RegExp(`^(?:${pattern.source})$`)] as const,
);
const MAX_LABEL_LENGTH = 40;

export interface Cell {
  /** The field that the cell's label names, or null if it has no known label. */
  field: LabelField | null;
  value: string;
}

/** Returns the field that `text` names, if the whole text is a label such as "Post held:". */
export function getLabelField(text: string): LabelField | null {
  if (text.length > MAX_LABEL_LENGTH || /\d|:.*\p{L}/u.test(text)) return null;
  // A compound label, such as "Nationality/State", joins two labels.
  const [firstPart = '', secondPart] = text.split(/[/&]/);
  if (secondPart && getLabelField(firstPart) === 'private' && getLabelField(secondPart))
    return 'private';
  const label = text
    .toLowerCase()
    .replace('(s)', '')
    .replace(/\P{L}+/gu, ' ')
    .trim();
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

/** Splits "Post held: Cashier" into its field and its value. */
export function parseCell(text: string): Cell {
  const [, label = '', value = ''] = /^(.+?)(?: ?:-?| [–-] )(.*)$/.exec(text) ?? [];
  const field = getLabelField(label);
  return field ? { field, value: value.trim() } : { field: null, value: text };
}

/** True for the header row of a table, such as "Institution | Qualification | Year". */
export function isTableHeader(text: string): boolean {
  const cells = text.split('\t');
  const labelCount = cells.filter((cell) => !cell.endsWith(':') && getLabelField(cell)).length;
  return labelCount > 1 && labelCount >= cells.length - 1 && !/\d/.test(text);
}

/** Rewrites a label and a value in neighbouring cells as "Label: value". */
function joinLabelCells(cells: string[]): string[] {
  const joinedCells: string[] = [];
  for (const cell of cells.filter((text) => !/^:-?$/.test(text))) {
    const previous = joinedCells.at(-1) ?? '';
    if (getLabelField(previous) || previous.endsWith(':') || cell.startsWith(':'))
      joinedCells.splice(
        -1,
        1,
        `${previous.replace(/[ :-]+$/, '')}: ${cell.replace(/^:[ -]*/, '')}`,
      );
    else joinedCells.push(cell);
  }
  return joinedCells;
}

/** Writes each value's label in front of it, from the cell to its left or from its table's header. */
export function attachLabels(lines: Line[]): Line[] {
  let columnLabels: string[] = [];
  return lines.flatMap((line) => {
    if (isTableHeader(line.text)) {
      columnLabels = line.text.split('\t').filter((label) => getLabelField(label) !== 'rowNumber');
      return [];
    }
    const cells = line.text.replace(/^\d{1,2}\t/, '').split('\t');
    const labelledCells =
      cells.length === columnLabels.length
        ? cells.map((cell, index) => addColumnLabel(columnLabels[index] ?? '', cell))
        : joinLabelCells(cells);
    return { ...line, text: labelledCells.join('\t') };
  });
}

function addColumnLabel(label: string, cell: string): string {
  const field = getLabelField(label);
  // Unlabelled dates in "From" and "To" columns are read as one period.
  return field && field !== 'period' ? `${label}: ${cell}` : cell;
}
