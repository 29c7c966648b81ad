import { parseMoney } from '../../utils/money.ts';
import { amountCentsSchema, emailSchema } from '../../utils/schemas.ts';
import { readAddressList, removeDisplayNames } from './address-list.ts';
import {
  createProblem,
  MAX_ROW_COUNT,
  UnreadableFileError,
  type Problem,
  type ProblemCode,
} from './problems.ts';
import { readTable, type Sheet } from './table.ts';

export interface ListedRecipient {
  rowNumber: number;
  email: string;
  /** Undefined takes the campaign's default. */
  valueCents: number | undefined;
}

export interface RecipientList {
  /** The rows without a problem. */
  recipients: ListedRecipient[];
  problems: Problem[];
  ignoredColumnNames: string[];
}

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
/** Blank lines included. Bounds the time spent on a file that consists of line breaks. */
const MAX_LINE_COUNT = 3 * MAX_ROW_COUNT;

function readSheet(file: Buffer): Sheet {
  if (WORKBOOK_SIGNATURES.includes(file.toString('hex', 0, 4)))
    throw new UnreadableFileError('workbook_file');

  const lines = new TextDecoder().decode(file).split(/\r\n|\n|\r/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw new UnreadableFileError('too_many_rows');

  const table = readTable(file);
  if (!table && file.includes(0)) throw new UnreadableFileError('binary_file');
  const sheet = table ?? readAddressList(lines);

  if (sheet.rows.length === 0) throw new UnreadableFileError('no_recipients');
  if (sheet.rows.length > MAX_ROW_COUNT) throw new UnreadableFileError('too_many_rows');
  return sheet;
}

/** Removes the zero-width and direction marks that come along with copied text. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Format}/gu, '').trim();
}

function readEmail(cellText: string): { email: string } | { error: ProblemCode } {
  const address = removeDisplayNames(removeInvisibleCharacters(cellText)).replace(/^mailto:/i, '');
  if (address === '') return { error: 'missing_email' };
  const { data: email } = emailSchema.safeParse(address);
  return email === undefined ? { error: 'invalid_email' } : { email };
}

function readValue(cellText: string): { cents: number | undefined } | { error: ProblemCode } {
  const amountText = removeInvisibleCharacters(cellText);
  if (amountText === '') return { cents: undefined };
  const amount = parseMoney(amountText);
  if ('error' in amount) return amount;
  return amountCentsSchema.safeParse(amount.cents).success ? amount : { error: 'amount_out_of_range' };
}

function validateSheet({ rows, emailColumnName, valueColumnName, ignoredColumnNames }: Sheet): RecipientList {
  const recipients: ListedRecipient[] = [];
  const problems: Problem[] = [];
  const firstRowNumbers = new Map<string, number>();

  for (const { rowNumber, emailText, valueText, layoutProblem } of rows) {
    const emailCell = { rowNumber, columnName: emailColumnName, cellText: emailText };
    if (layoutProblem) {
      problems.push(createProblem(layoutProblem, { ...emailCell, columnName: null }));
      continue;
    }

    const address = readEmail(emailText);
    const value = readValue(valueText);
    if ('error' in address) {
      problems.push(createProblem(address.error, emailCell));
    } else if (firstRowNumbers.has(address.email)) {
      const firstRowNumber = firstRowNumbers.get(address.email);
      problems.push(createProblem('duplicate_email', { ...emailCell, firstRowNumber }));
    } else {
      firstRowNumbers.set(address.email, rowNumber);
      if ('cents' in value) recipients.push({ rowNumber, email: address.email, valueCents: value.cents });
    }
    if ('error' in value) {
      problems.push(
        createProblem(value.error, { rowNumber, columnName: valueColumnName, cellText: valueText }),
      );
    }
  }
  return { recipients, problems, ignoredColumnNames };
}

/** Reads a CSV file or pasted addresses. Every fault of the input is returned in `problems`. */
export function parseRecipientList(file: Buffer): RecipientList {
  try {
    return validateSheet(readSheet(file));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return { recipients: [], problems: [error.problem], ignoredColumnNames: [] };
  }
}
