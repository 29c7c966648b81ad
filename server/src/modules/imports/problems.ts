import { MAX_AMOUNT_CENTS } from '../../utils/schemas.ts';

export const MAX_ROW_COUNT = 10_000;

const PROBLEM_MESSAGES = {
  workbook_file: 'The file is a workbook. Save it as CSV.',
  binary_file: 'The file is not text. Save it as CSV (UTF-8).',
  no_recipients: 'The file has no recipient row.',
  too_many_rows: `The file has more than ${MAX_ROW_COUNT} rows.`,
  missing_email_column: 'No column is named email or e-mail.',
  duplicate_column: 'Two columns of the header have the same meaning.',
  invalid_quote: 'A quotation mark is not closed, or is inside an unquoted cell.',
  row_above_header: 'A recipient is above the header row.',
  extra_cells: 'The row has more cells than the header. Quote a cell that contains the delimiter.',
  missing_email: 'The e-mail cell is empty.',
  invalid_email: 'The cell is not an e-mail address.',
  duplicate_email: 'The address is already in row firstRowNumber.',
  invalid_amount: 'The cell is not an amount in reais.',
  ambiguous_amount: 'The separator can be a decimal mark or a group separator. Write two decimals.',
  amount_out_of_range: `The amount must be 1 to ${MAX_AMOUNT_CENTS} cents.`,
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export const PROBLEM_CODES = Object.keys(PROBLEM_MESSAGES) as [ProblemCode, ...ProblemCode[]];

interface ProblemLocation {
  rowNumber: number | null;
  columnName: string | null;
  cellText: string | null;
  firstRowNumber: number | null;
}

export interface Problem extends ProblemLocation {
  code: ProblemCode;
  message: string;
}

/** Cuts text from the file to a length that a response can repeat once per row. */
export function truncateCell(text: string): string {
  return text.slice(0, 80);
}

export function createProblem(code: ProblemCode, location: Partial<ProblemLocation> = {}): Problem {
  const { rowNumber = null, columnName, cellText, firstRowNumber = null } = location;
  return {
    rowNumber,
    columnName: columnName ? truncateCell(columnName) : null,
    cellText: cellText ? truncateCell(cellText) : null,
    firstRowNumber,
    code,
    message: PROBLEM_MESSAGES[code],
  };
}

/** A problem that prevents reading the rest of the file. */
export class UnreadableFileError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, location?: Partial<ProblemLocation>) {
    super(PROBLEM_MESSAGES[code]);
    this.problem = createProblem(code, location);
  }
}
