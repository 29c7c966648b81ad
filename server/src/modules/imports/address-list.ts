import { UnreadableFileError } from './problems.ts';
import type { Sheet, SheetRow } from './table.ts';

/** `Ana Souza <ana@example.com>`, as mail programs copy it. The bounds keep the search linear. */
const NAMED_ADDRESS = /(^|[,;])\s{0,9}(?:"[^"]{0,100}"|[^,;<>"@]{0,100}) ?<([^<>]{1,254})>/g;
const ADDRESS_AND_VALUE = /^([^@]*@[^\s,;|]*)[\s,;|]*(.*)$/s;
const STARTS_WITH_ADDRESS = /^[^\s,;|@]+@/;

export function removeDisplayNames(text: string): string {
  return text.replace(NAMED_ADDRESS, '$1$2');
}

/** A line holds either several addresses, or one address and an optional value. */
function readLine(line: string, rowNumber: number): SheetRow[] {
  if (!/[^\s,;|]/.test(line)) return [];
  if (line.indexOf('@') !== line.lastIndexOf('@')) {
    const addresses = line.split(/[\s,;|]+/).filter(Boolean);
    return addresses.map((emailText) => ({ rowNumber, emailText, valueText: '' }));
  }
  const [, emailText = line, valueText = ''] = ADDRESS_AND_VALUE.exec(line) ?? [];
  return [{ rowNumber, emailText, valueText: valueText.replace(/[\s,;|]{1,20}$/, '') }];
}

/** Reads text without a header row, as people paste it. */
export function readAddressList(pastedLines: string[]): Sheet {
  const lines = pastedLines.map((line) => removeDisplayNames(line).replaceAll('"', '').trim());
  if (lines.some((line) => line.includes('@')) && !lines.some((line) => STARTS_WITH_ADDRESS.test(line))) {
    // The addresses are in a later column, and only a header can say which column is the value.
    throw new UnreadableFileError('missing_email_column');
  }
  return {
    rows: lines.flatMap((line, lineIndex) => readLine(line, lineIndex + 1)),
    emailColumnName: null,
    valueColumnName: null,
    ignoredColumnNames: [],
  };
}
