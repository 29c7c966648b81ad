import { act, fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, createScenario, pressControl, setOnline } from '../support/app';
import { neverRespond, respondWithError, respondWithJson } from '../support/services';

const STATEMENT = {
  openingBalanceCents: 10_000,
  issuedCents: 9000,
  issuedCount: 2,
  redeemedCents: 3000,
  reversedCents: 400,
  cancelledCents: 1200,
  unusedRemainderCents: 500,
  expiredCents: 800,
  closingBalanceCents: 14_400,
};
const REPORT = {
  from: '2027-03-01',
  to: '2027-03-10',
  today: '2027-03-10',
  total: STATEMENT,
  campaigns: [
    {
      ...STATEMENT,
      campaignId: 'campaign-1',
      name: 'Gift card',
      category: 'gift',
      color: '#A21C6B',
      expiredCents: 77,
    },
  ],
  intervalUnit: 'day',
  intervals: [
    { from: '2027-03-01', to: '2027-03-01', issuedCents: 6000, validatedCents: 0 },
    { from: '2027-03-02', to: '2027-03-02', issuedCents: 3000, validatedCents: 2600 },
  ],
  upcomingExpiry: { lastDate: '2027-04-09', balanceCents: 4321, voucherCount: 3 },
};

async function openReports(respond = respondWithJson(REPORT)) {
  const { owner, device, launchApp } = createScenario();
  const queries = [];
  device.intercept('GET /business/report', (request) => {
    queries.push(Object.fromEntries(new URL(request.url).searchParams));
    return respond();
  });
  const { services, store } = await launchApp('/business/reports', owner);
  return { owner, device, store, queries, files: services.files };
}

describe('figures', () => {
  test('the equation lists every term, with the unused remainder apart from cancellations', async () => {
    await openReports();

    expect(screen.root).toHaveTextContent(
      /Opening balanceR\$ 100.00\+IssuedR\$ 90.00−RedeemedR\$ 30.00\+UndoneR\$ 4.00−CancelledR\$ 7.00−Unused remainderR\$ 5.00−ExpiredR\$ 8.00=Closing balanceR\$ 144.00/,
    );
  });

  test('a chart is read as its total and peak', async () => {
    await openReports();

    expect(screen.getByRole('img', { name: 'Issued: R$ 90.00. Highest day: R$ 60.00' })).toBeOnTheScreen();
  });

  test("Show figures gives the chart's values as text", async () => {
    await openReports();

    await pressControl('Show figures');

    expect(screen.getByText('R$ 30.00 issued · R$ 26.00 validated')).toBeOnTheScreen();
  });

  test('a campaign opens its own equation', async () => {
    await openReports();

    await pressControl(/Gift card/);

    expect(screen.getByText('R$ 0.77')).toBeOnTheScreen();
  });

  test('the next 30 days show the amount that expires', async () => {
    await openReports();

    expect(screen.getByText('R$ 43.21')).toBeOnTheScreen();
    expect(screen.getByText('3 vouchers, by 9 Apr 2027')).toBeOnTheScreen();
  });

  test('a period without vouchers says what to do', async () => {
    await openReports(respondWithJson({ ...REPORT, campaigns: [] }));

    expect(screen.getByText('No vouchers in this period')).toBeOnTheScreen();
  });

  test('a skeleton shows until the answer', async () => {
    await openReports(neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a server error offers another attempt', async () => {
    await openReports(respondWithError('internal_error'));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('period', () => {
  test.each([
    ['Last month', { from: '2026-12-01', to: '2026-12-31' }],
    ['90 days', { from: '2026-11-03', to: '2027-01-31' }],
    ['This year', { from: '2027-01-01', to: '2027-01-31' }],
  ])("%s counts from the business's date, not the phone's", async (label, expectedQuery) => {
    const { queries } = await openReports(respondWithJson({ ...REPORT, today: '2027-01-31' }));

    await pressControl(label, 'radio');

    expect(queries.at(-1)).toEqual(expectedQuery);
  });

  test('an end before the start moves the start along', async () => {
    const { queries } = await openReports();
    await pressControl('Other dates', 'radio');
    await pressControl(/^To: /);

    fireEvent(screen.getByTestId('date-picker'), 'pick', '2027-02-14');
    await advanceTime(0);

    expect(queries.at(-1)).toEqual({ from: '2027-02-14', to: '2027-02-14' });
  });
});

describe('exports', () => {
  test("a row shares the period's file, in the app's language", async () => {
    const { owner, store, files } = await openReports();

    await pressControl(/Transactions/);

    expect(files.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'valinho-transactions-2027-03-01_2027-03-10.csv',
        url: 'https://api.example.com/business/exports/transactions.csv?from=2027-03-01&to=2027-03-10&locale=en',
        headers: { Authorization: `Bearer ${store.getToken()}`, 'X-Business-Id': owner.businessId },
      }),
    );
  });

  test('a failed download is shown', async () => {
    const { files } = await openReports();
    files.shareRemoteFile.mockRejectedValue(new Error('UnableToDownload'));

    await pressControl(/Transactions/);

    expect(screen.getByText(/Could not download the file/)).toBeOnTheScreen();
  });

  test('offline, no export can be started', async () => {
    const { device } = await openReports();

    await setOnline(device, false);

    expect(screen.queryByRole('button', { name: /Transactions/ })).toBeNull();
  });

  test('signing out aborts a download and deletes the shared files', async () => {
    const { store, files } = await openReports();
    files.shareRemoteFile.mockImplementation(neverRespond);
    await pressControl(/Transactions/);
    files.deleteSharedFiles.mockClear();

    act(() => store.clearSession());
    await advanceTime(0);

    expect(files.shareRemoteFile.mock.calls[0][0].signal.aborted).toBe(true);
    expect(files.deleteSharedFiles).toHaveBeenCalled();
  });
});
