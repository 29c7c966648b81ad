import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRecipientList } from '../../src/modules/imports/recipient-list.ts';
import { MAX_AMOUNT_CENTS } from '../../src/utils/schemas.ts';
import { createCampaign, createOwner } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

test('a sheet in any delimiter, line ending and money notation is read to the cent', () => {
  const sheetArbitrary = fc.record({
    rows: fc.array(fc.tuple(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: MAX_AMOUNT_CENTS })), {
      minLength: 1,
    }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n'),
    bom: fc.boolean(),
    locale: fc.constantFrom('pt-BR', 'en'),
    style: fc.constantFrom('currency', 'decimal'),
  });

  fc.assert(
    fc.property(sheetArbitrary, ({ rows, locale, style, ...csvOptions }) => {
      const format = new Intl.NumberFormat(locale, { style, currency: 'BRL', minimumFractionDigits: 2 });
      const records = rows.map(([name, cents], index) => [
        name,
        `user${index}@example.com`,
        format.format(cents / 100),
      ]);
      const file = Buffer.from(stringify([['Nome', 'E-mail', 'Valor'], ...records], csvOptions));

      const { recipients, problems } = parseRecipientList(file);

      expect(problems).toEqual([]);
      expect(recipients.map(({ valueCents }) => valueCents)).toEqual(rows.map(([, cents]) => cents));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an import of a corrupted file issues what its preview showed, or is refused', async () => {
  const owner = await createOwner(server);
  const url = `/campaigns/${(await createCampaign(owner)).id}/imports`;
  const validFile = Buffer.from('E-mail;Valor\nana@example.com;1.234,56\nbia@example.com;"4,35"\n');
  const byteChange = fc.tuple(fc.nat(validFile.length - 1), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(fc.array(byteChange, { maxLength: 3 }), async (byteChanges) => {
      const file = Buffer.from(validFile);
      for (const [offset, byte] of byteChanges) file[offset] = byte;

      const preview = await owner.post(`${url}?dryRun=true`, file, { 'content-type': 'text/csv' });
      const result = await owner.post(url, file, { 'content-type': 'text/csv' });

      expect(preview.status).toBe(200);
      const { errors, totalCents } = preview.body;
      expect(result).toMatchObject(
        errors.length > 0
          ? { status: 400, body: { code: 'invalid_request', errors } }
          : { status: 201, body: { totalCents } },
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
