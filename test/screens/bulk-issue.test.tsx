import { screen } from 'expo-router/testing-library';
import { advanceTime, createScenario, pressControl, setOnline, typeText } from '../support/app';
import { neverRespond, respondWithError, respondWithJson } from '../support/services';

const PREVIEW = {
  rowCount: 2000,
  totalCents: 1_234_500,
  deferredMailCount: 0,
  errors: [],
  firstRecipients: [{ rowNumber: 2, email: 'davi@example.com', valueCents: 4000 }],
  defaultValueCents: 5000,
  defaultValueCount: 3,
  existingRecipientCount: 0,
  ignoredColumnNames: ['Nome'],
  expiryDate: null,
};
const RESULT = { rowCount: 2000, totalCents: 1_234_500, deferredMailCount: 0, errors: [] };

/** `api.preview` and `api.handleIssue` can be replaced during a test. */
async function openBulkIssue(previewFields = {}) {
  const { owner, campaign, device, launchApp } = createScenario();
  const api = {
    preview: { ...PREVIEW, ...previewFields },
    handleIssue: respondWithJson(RESULT),
    previews: [],
    issues: [],
  };
  device.intercept(`POST /campaigns/${campaign.id}/imports`, (request) => {
    const isPreview = request.url.includes('dryRun=true');
    (isPreview ? api.previews : api.issues).push(request);
    return isPreview ? respondWithJson(api.preview)() : api.handleIssue();
  });
  const { services } = await launchApp(`/business/bulk-issue?campaignId=${campaign.id}`, owner);
  return { api, device, files: services.files };
}

async function reviewPastedList() {
  await pressControl('Paste addresses', 'radio');
  await typeText('E-mail addresses', 'davi@example.com');
  await pressControl('Review list');
}

async function confirmIssue() {
  await pressControl('Issue 2,000 vouchers');
  await pressControl(/Issue R\$\s12,345.00/);
}

describe('the list', () => {
  test('a picked file is sent byte for byte as CSV', async () => {
    const { api, files } = await openBulkIssue();
    const bytes = new Uint8Array([0x65, 0xe7, 0xe3, 0x0d]);
    files.pickFile.mockResolvedValue({ name: 'clientes.csv', bytes });

    await pressControl(/Choose a file/);
    await pressControl('Review list');

    expect(api.previews[0].headers.get('Content-Type')).toBe('text/csv');
    expect([...new Uint8Array(await api.previews[0].arrayBuffer())]).toEqual([...bytes]);
  });

  test.each([
    ['no file', async () => null, 'Choose a file first.'],
    ['a file over 2 MB', async () => ({ name: 'video.mp4', bytes: null }), /over 2 MB/],
    ['an unreadable file', () => Promise.reject(new Error('EACCES')), /Could not open that file/],
  ])('%s is explained and not sent', async (_name, pickFile, expectedText) => {
    const { api, files } = await openBulkIssue();
    files.pickFile.mockImplementation(pickFile);

    await pressControl(/Choose a file/);
    await pressControl('Review list');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(api.previews).toEqual([]);
  });

  test('pasted text is accepted after the missing file was reported', async () => {
    const { api } = await openBulkIssue();
    await pressControl('Review list');

    await reviewPastedList();

    expect(await api.previews[0].text()).toBe('davi@example.com');
  });

  test('offline, the review is disabled with the reason', async () => {
    const { device } = await openBulkIssue();

    await setOnline(device, false);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review list' })).toBeDisabled();
  });
});

describe('the review', () => {
  test('shows the count, total, defaults and ignored columns', async () => {
    await openBulkIssue();

    await reviewPastedList();

    for (const text of ['R$ 12,345.00', '2,000 people', 'R$ 50.00 each', 'Nome', 'and 1,999 more']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [{ deferredMailCount: 1500 }, /1,500 e-mails go out later/],
    [{ existingRecipientCount: 12 }, /12 people already got a voucher/],
  ])('warns of %j', async (previewFields, expectedText) => {
    await openBulkIssue(previewFields);

    await reviewPastedList();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists each problem by row and offers no issue', async () => {
    await openBulkIssue({
      errors: [
        { rowNumber: 3, code: 'invalid_email', cellText: 'elisa.example.com' },
        { rowNumber: 5, code: 'duplicate_email', cellText: 'davi@example.com', firstRowNumber: 2 },
      ],
    });

    await reviewPastedList();

    for (const text of ['Row 3', 'elisa.example.com', 'Row 5', 'This address is already in row 2.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByRole('button', { name: /Issue/ })).toBeNull();
  });

  test('says to save a workbook as CSV', async () => {
    await openBulkIssue({ errors: [{ rowNumber: null, code: 'workbook_file' }] });

    await reviewPastedList();

    expect(screen.getByText(/Save it as CSV/)).toBeOnTheScreen();
  });

  test('going back keeps the pasted text', async () => {
    await openBulkIssue();
    await reviewPastedList();

    await pressControl('Back');

    expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('davi@example.com');
  });
});

describe('the issue', () => {
  test('is not sent when the dialog is cancelled', async () => {
    const { api } = await openBulkIssue();
    await reviewPastedList();

    await pressControl('Issue 2,000 vouchers');
    await pressControl('Cancel');

    expect(api.issues).toEqual([]);
  });

  test('sends the reviewed total and shows the result', async () => {
    const { api } = await openBulkIssue();
    await reviewPastedList();

    await confirmIssue();

    expect(api.issues[0].url).toContain('expectedTotalCents=1234500');
    expect(screen.getByText('2,000 vouchers issued')).toBeOnTheScreen();
  });

  test('shows progress until the answer', async () => {
    const { api } = await openBulkIssue();
    api.handleIssue = neverRespond;
    await reviewPastedList();

    await confirmIssue();

    expect(screen.getByText('Issuing 2,000 vouchers')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issuing…' })).toBeBusy();
  });

  test('after a timeout, the retry repeats the idempotency key', async () => {
    const { api } = await openBulkIssue();
    api.handleIssue = neverRespond;
    await reviewPastedList();
    await confirmIssue();
    await advanceTime(10_000);
    api.handleIssue = respondWithJson(RESULT);

    await pressControl('Try again');

    const [firstKey, secondKey] = api.issues.map((request) => request.headers.get('Idempotency-Key'));
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('leaving with an unknown outcome warns that the vouchers may exist', async () => {
    const { api } = await openBulkIssue();
    api.handleIssue = respondWithError('service_unavailable');
    await reviewPastedList();
    await confirmIssue();

    await pressControl('Close');

    expect(screen.getByText('Leave without the confirmation?')).toBeOnTheScreen();
  });

  test('a changed campaign value shows the new total', async () => {
    const { api } = await openBulkIssue();
    await reviewPastedList();
    api.preview = { ...PREVIEW, totalCents: 2_000_000 };
    api.handleIssue = respondWithError('invalid_state', { reason: 'total_changed' });

    await confirmIssue();

    expect(screen.getByText(/value has changed, so nothing was issued/)).toBeOnTheScreen();
    expect(screen.getByText('R$ 20,000.00')).toBeOnTheScreen();
  });
});
