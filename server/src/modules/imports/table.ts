import { CsvError, parse, type Options } from 'csv-parse/sync';
import { UnreadableFileError, truncateCell, type ProblemCode } from './problems.ts';

/** A recipient's cells, not yet validated. */
export interface SheetRow {
  rowNumber: number;
  emailText: string;
  valueText: string;
  /** Set when the cells cannot be matched to the header. */
  layoutProblem?: ProblemCode | undefined;
}

export interface Sheet {
  rows: SheetRow[];
  emailColumnName: string | null;
  valueColumnName: string | null;
  ignoredColumnNames: string[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
}

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_BYTE_COUNT = 16_384;
const MAX_IGNORED_COLUMN_COUNT = 20;

// Matched against `normalizeColumnName`.
const EMAIL_COLUMN = /^(customer|enderecode)?emails?(address|docliente)?$/;
const VALUE_COLUMN = /^(voucher)?(value|amount|valor)(dovale|dovoucher)?(em|in)?(r|brl|reais)?$/;

const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

/** "Valor (R$)" becomes "valorr", and "Endereço de e-mail" becomes "enderecodeemail". */
function normalizeColumnName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9@]/g, '');
}

function isEmailColumn(name: string): boolean {
  return EMAIL_COLUMN.test(normalizeColumnName(name));
}

/** Finds the first row that names the e-mail column, and the delimiter that gives it the most cells. */
function findHeader(file: Buffer): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    // A wrong delimiter makes valid quotes look misplaced, so the search tolerates them.
    const records = parse(file.subarray(0, HEADER_SEARCH_BYTE_COUNT), {
      ...CSV_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      relax_quotes: true,
      skip_records_with_error: true,
    });
    const rowIndex = records.findIndex((cells) => cells.some(isEmailColumn));
    const cells = records[rowIndex];
    return cells ? [{ delimiter, rowIndex, cells }] : [];
  });
  return candidates.sort((first, second) => second.cells.length - first.cells.length)[0];
}

/** Returns -1 when no column matches `pattern`. */
function findColumnIndex({ cells, rowIndex }: Header, pattern: RegExp): number {
  const [columnName, duplicateName] = cells.filter((name) => pattern.test(normalizeColumnName(name)));
  if (duplicateName !== undefined) {
    throw new UnreadableFileError('duplicate_column', { rowNumber: rowIndex + 1, columnName: duplicateName });
  }
  return columnName === undefined ? -1 : cells.indexOf(columnName);
}

function parseRecords(file: Buffer, delimiter: string): string[][] {
  try {
    return parse(file, { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFileError('invalid_quote', { rowNumber: Number(error.records) + 1 });
  }
}

/** Detects a delimiter inside an unquoted cell. Without this, `ana@example.com,50,75` would issue 50.00. */
function hasShiftedCells(cells: string[], header: Header, valueIndex: number): boolean {
  if (valueIndex === -1) return false;
  const extraCells = cells.slice(header.cells.length);
  const isFollowedByDigits = header.delimiter === ',' && /^\d[\d.]*$/.test(cells[valueIndex + 1] ?? '');
  const isNextColumnUnnamed = !header.cells[valueIndex + 1];
  return extraCells.some(Boolean) || (isFollowedByDigits && (extraCells.length > 0 || isNextColumnUnnamed));
}

/** Reads a CSV file by its header row. Returns undefined when it has none. */
export function readTable(file: Buffer): Sheet | undefined {
  const header = findHeader(file);
  if (!header) return undefined;
  const emailIndex = findColumnIndex(header, EMAIL_COLUMN);
  const valueIndex = findColumnIndex(header, VALUE_COLUMN);

  const rows = parseRecords(file, header.delimiter).flatMap((cells, rowIndex): SheetRow[] => {
    const row = {
      rowNumber: rowIndex + 1,
      emailText: cells[emailIndex] ?? '',
      valueText: cells[valueIndex] ?? '',
    };
    if (rowIndex < header.rowIndex) {
      // Titles are skipped. An address here means that the sheet was sorted together with its header.
      return /^[^\s@]+@\S+$/.test(row.emailText) ? [{ ...row, layoutProblem: 'row_above_header' }] : [];
    }
    if (isEmailColumn(row.emailText) || cells.every((cell) => cell.trim() === '')) return [];
    return [
      { ...row, layoutProblem: hasShiftedCells(cells, header, valueIndex) ? 'extra_cells' : undefined },
    ];
  });

  return {
    rows,
    emailColumnName: header.cells[emailIndex] ?? null,
    valueColumnName: header.cells[valueIndex] ?? null,
    ignoredColumnNames: header.cells
      .filter((name, index) => name !== '' && index !== emailIndex && index !== valueIndex)
      .slice(0, MAX_IGNORED_COLUMN_COUNT)
      .map(truncateCell),
  };
}
