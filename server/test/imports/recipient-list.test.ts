import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRecipientList } from '../../src/modules/imports/recipient-list.ts';

/** `file` is a string, encoded as UTF-8, or bytes. */
function parseFile(file) {
  const { recipients, problems, ignoredColumnNames } = parseRecipientList(Buffer.from(file));
  return {
    values: recipients.map(({ email, valueCents }) => [email, valueCents]),
    problems: problems.map(({ rowNumber, code }) => [rowNumber, code]),
    ignoredColumnNames,
  };
}

const EXPECTED_VALUES = [
  ['davi@example.com', 4000],
  ['elisa@example.com', 198_765],
  ['iara@example.com', undefined],
];
const ENGLISH_CSV = 'email,value\ndavi@example.com,40.00\nelisa@example.com,1987.65\niara@example.com,\n';
const PORTUGUESE_CSV = [
  'Nome;E-mail;Valor',
  'Davi Araújo;davi@example.com;40',
  '"Elisa; irmã do ""Zé""";elisa@example.com;R$ 1.987,65',
  'Iara;iara@example.com;',
  ';;',
].join('\r\n');

describe('a file with a header', () => {
  test.each([
    ['commas', ENGLISH_CSV],
    ['tabs', ENGLISH_CSV.replaceAll(',', '\t').replace('1987', '1,987')],
    ['vertical bars', ENGLISH_CSV.replaceAll(',', '|')],
    ['CR line ends', ENGLISH_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', ENGLISH_CSV.replace('\n', '\r\n')],
    ['blank rows', ENGLISH_CSV.replaceAll('\n', '\n\n , \n')],
    ['a header in upper case', ENGLISH_CSV.replace('email,value', ' E-MAIL , AMOUNT ')],
    ['a currency in the header', ENGLISH_CSV.replace('value', 'Valor (R$)')],
    ['title rows', `Clientes; março,\n,\n${ENGLISH_CSV}`],
    ['a repeated header', ENGLISH_CSV.replace('iara', 'email,value\niara')],
    ['every cell quoted', ENGLISH_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['a short last row', ENGLISH_CSV.replace(/,\n$/, '')],
    ['addresses in mixed case', ENGLISH_CSV.replace('davi@example', ' Davi@Example')],
    ['a zero-width space', ENGLISH_CSV.replace('davi', '\u200Bdavi')],
    ['UTF-8 with a byte order mark', `\uFEFF${PORTUGUESE_CSV}`],
    ['Windows-1252', Buffer.from(PORTUGUESE_CSV, 'latin1')],
    ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${PORTUGUESE_CSV}`, 'utf16le')],
  ])('is read with %s', (_name, file) => {
    expect(parseFile(file)).toMatchObject({ values: EXPECTED_VALUES, problems: [] });
  });

  test('needs no value column', () => {
    expect(parseFile('E-mail\ndavi@example.com').values).toEqual([['davi@example.com', undefined]]);
  });

  test('names the columns that it ignores', () => {
    expect(parseFile('Nome;Email;Total gasto\nDavi;davi@example.com;90').ignoredColumnNames).toEqual([
      'Nome',
      'Total gasto',
    ]);
  });

  test('reports each problem with its row, column and cell', () => {
    const file =
      'Email;Valor\ndavi@example.com;40\nelisa.example.com;10\niara@example.com;2.500\nDAVI@example.com;5';

    expect(parseRecipientList(Buffer.from(file)).problems).toMatchObject([
      { rowNumber: 3, columnName: 'Email', cellText: 'elisa.example.com', code: 'invalid_email' },
      { rowNumber: 4, columnName: 'Valor', cellText: '2.500', code: 'ambiguous_amount' },
      { rowNumber: 5, columnName: 'Email', code: 'duplicate_email', firstRowNumber: 2 },
    ]);
  });

  test('numbers rows as the spreadsheet does, past titles, blank rows and multi-line cells', () => {
    const file = 'Clientes\n\nemail,note\ndavi@example.com,"two\nlines"\n\nelisa,';

    expect(parseFile(file).problems).toEqual([[6, 'invalid_email']]);
  });

  test.each([
    ['missing_email', ',10'],
    ['invalid_amount', 'davi@example.com,ten'],
    ['invalid_amount', 'davi@example.com,-10'],
    ['amount_out_of_range', 'davi@example.com,0'],
    ['amount_out_of_range', 'davi@example.com,100000.01'],
    ['extra_cells', 'davi@example.com,50,75'],
    ['invalid_quote', 'davi@example.com,"10'],
  ])('reports %s for the row %j', (expectedCode, row) => {
    expect(parseFile(`email,value\n${row}`)).toMatchObject({ values: [], problems: [[2, expectedCode]] });
  });

  test.each(['email,value,note\ndavi@example.com,50,75,', 'email,value,\ndavi@example.com,50,75'])(
    'does not drop the cents of an unquoted decimal comma in %j',
    (file) => {
      expect(parseFile(file).problems).toEqual([[2, 'extra_cells']]);
    },
  );

  test('does not merge the rows between two stray quotation marks', () => {
    const file = 'email;name;value\ndavi@example.com;"Davi;40\nelisa@example.com;"Elisa;20';

    expect(parseFile(file).problems).toEqual([[2, 'invalid_quote']]);
  });

  test('does not skip a recipient that was sorted above the header', () => {
    expect(parseFile('davi@example.com,40\nemail,value\niara@example.com,5').problems).toEqual([
      [1, 'row_above_header'],
    ]);
  });

  test('refuses two value columns', () => {
    expect(parseFile('email,value,amount\ndavi@example.com,1,2').problems).toEqual([[1, 'duplicate_column']]);
  });
});

describe('pasted text without a header', () => {
  test.each([
    'davi@example.com\nelisa@example.com\n',
    'davi@example.com,\r\n\r\n  Elisa@Example.com;',
    'davi@example.com, elisa@example.com',
    'davi@example.com;elisa@example.com;',
    'davi@example.com elisa@example.com',
    'Davi Araújo <davi@example.com>, "Lima, Elisa" <elisa@example.com>',
  ])('reads the addresses of %j', (text) => {
    expect(parseFile(text)).toMatchObject({
      values: [
        ['davi@example.com', undefined],
        ['elisa@example.com', undefined],
      ],
      problems: [],
    });
  });

  test.each([' ', '\t', ';', ',', ', '])('reads a value after %j', (separator) => {
    const text = `davi@example.com${separator}40\nelisa@example.com${separator}R$ 1.987,65\niara@example.com`;

    expect(parseFile(text)).toMatchObject({ values: EXPECTED_VALUES, problems: [] });
  });

  test('reports a mistyped first address instead of taking it for a title', () => {
    expect(parseFile('davi.example.com\nelisa@example.com').problems).toEqual([[1, 'invalid_email']]);
  });
});

describe('a problem of the whole file', () => {
  const createAddresses = (rowCount) =>
    Array.from({ length: rowCount }, (_, index) => `user${index}@example.com`).join('\n');

  test.each([
    ['workbook_file', 'an .xlsx file', Buffer.from('PK\x03\x04\x14\x00[Content_Types].xml', 'latin1')],
    ['workbook_file', 'an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['binary_file', 'a PNG file', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['no_recipients', 'an empty file', ''],
    ['no_recipients', 'a header alone', 'email,value\n'],
    ['missing_email_column', 'unknown column names', 'Nome;Contato\nDavi;davi@example.com'],
    ['too_many_rows', '10,001 rows', `email\n${createAddresses(10_001)}`],
  ])('is %s for %s', (expectedCode, _name, file) => {
    expect(parseFile(file).problems).toEqual([[null, expectedCode]]);
  });

  test('is absent at 10,000 rows', () => {
    expect(parseFile(`email\n${createAddresses(10_000)}`).values).toHaveLength(10_000);
  });
});

test('any input gives recipients or a problem, and never throws', () => {
  const fragment = fc.constantFrom('email', 'valor', 'a@example.com', ...',;\t"\n\r<>@ 1.\0\uFEFF');
  const file = fc.oneof(fc.uint8Array(), fc.string({ unit: fragment, size: 'medium' }));
  fc.assert(
    fc.property(file, (content) => {
      const { values, problems } = parseFile(content);
      return values.length + problems.length > 0;
    }),
    { numRuns: 2000 },
  );
});
