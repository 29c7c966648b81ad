import { fireEvent, screen } from 'expo-router/testing-library';
import { debitVoucher } from '@/dev/fake-api/records';
import { advancePurchase } from '@/dev/fake-api/routes/purchases';
import { advanceTime, pressControl, typeText } from '../support/app';
import { createPurchaseScenario } from '../support/purchases';
import { neverRespond, respondWithError } from '../support/services';

const LINK = { method: 'link', tenderType: undefined };

describe('Purchases', () => {
  test('a row shows the amount, status, customer and method', async () => {
    const { owner, addPurchase, launchApp } = createPurchaseScenario();
    addPurchase();

    await launchApp('/business/purchases', owner);

    expect(screen.getByRole('button', { name: /100\.00/ })).toHaveTextContent(/Pending.*Marina S\. · Cash/);
  });

  test('a filter shows only its status', async () => {
    const { owner, addPurchase, launchApp } = createPurchaseScenario();
    addPurchase({ amountCents: 1100 });
    addPurchase({ amountCents: 2200, isConfirmed: true });
    await launchApp('/business/purchases', owner);

    await pressControl('Confirmed', 'radio');

    expect(screen.getByText(/22\.00/)).toBeOnTheScreen();
    expect(screen.queryByText(/11\.00/)).toBeNull();
  });

  test('an empty list says what a purchase is for', async () => {
    const { owner, launchApp } = createPurchaseScenario();

    await launchApp('/business/purchases', owner);

    expect(screen.getByText('No purchases yet')).toBeOnTheScreen();
  });

  test('a row opens its purchase before the server answers', async () => {
    const { owner, device, addPurchase, launchApp } = createPurchaseScenario();
    device.intercept(`GET /purchases/${addPurchase().id}`, neverRespond);
    await launchApp('/business/purchases', owner);

    await pressControl(/100\.00/);

    expect(screen.getByText('Waiting for payment')).toBeOnTheScreen();
  });
});

describe('Purchase detail', () => {
  test('a pending link updates by itself when it is paid', async () => {
    const { state, owner, addPurchase, openPurchase } = createPurchaseScenario();
    const purchase = addPurchase(LINK);
    const { services } = await openPurchase(purchase);

    advancePurchase(state, owner, purchase, 'confirmed');
    await advanceTime(2500);

    expect(screen.getByText('Payment confirmed')).toBeOnTheScreen();
    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('a confirmed purchase is not polled', async () => {
    const { device, addPurchase, openPurchase } = createPurchaseScenario();
    await openPurchase(addPurchase({ isConfirmed: true }));
    device.requests.length = 0;

    await advanceTime(5000);

    expect(device.requests).toEqual([]);
  });

  test('the owner has no button that confirms a link', async () => {
    const { addPurchase, openPurchase } = createPurchaseScenario();

    await openPurchase(addPurchase(LINK));

    expect(screen.getByRole('button', { name: 'Mark as failed' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm payment' })).toBeNull();
  });

  test('Share sends the link with the amount and the business', async () => {
    const { addPurchase, openPurchase } = createPurchaseScenario();
    const purchase = addPurchase(LINK);
    const { services } = await openPurchase(purchase);

    await pressControl('Share');

    expect(services.shareText).toHaveBeenCalledWith(
      `Pay R$\u00A0100.00 to Café Aurora: ${purchase.paymentUrl}`,
    );
  });

  test('Copy copies the Pix code alone', async () => {
    const { addPurchase, openPurchase } = createPurchaseScenario();
    const { services } = await openPurchase(
      Object.assign(addPurchase({ tenderType: 'pix' }), { pixPayload: '000201' }),
    );

    await pressControl('Copy');

    expect(services.copyText).toHaveBeenCalledWith('000201');
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  test('a failed request for a missing link is explained', async () => {
    const { device, addPurchase, openPurchase } = createPurchaseScenario();
    const purchase = Object.assign(addPurchase(LINK), { paymentUrl: null });
    await openPurchase(purchase);
    device.intercept(
      `POST /purchases/${purchase.id}/payment-link`,
      respondWithError('service_unavailable', { reason: 'payment_provider_failed' }),
    );

    await pressControl('Get the link');

    expect(screen.getByText(/The payment provider did not answer/)).toBeOnTheScreen();
  });

  test('an approval of another amount is explained', async () => {
    const { addPurchase, openPurchase } = createPurchaseScenario();

    await openPurchase(Object.assign(addPurchase(LINK), { mismatchedAmountCents: 9000 }));

    expect(screen.getByText(/The provider approved R\$\s90\.00, not R\$\s100\.00/)).toBeOnTheScreen();
  });

  test('the owner confirms a counter payment after a dialog', async () => {
    const { addPurchase, openPurchase } = createPurchaseScenario();
    await openPurchase(addPurchase());

    await pressControl('Confirm payment');
    await pressControl(/^Confirm R\$\s100\.00$/);

    expect(screen.getByText('Payment confirmed')).toBeOnTheScreen();
  });

  test('a representative is told that the owner confirms', async () => {
    const { addPurchase, addMember, openPurchase } = createPurchaseScenario();

    await openPurchase(addPurchase(), addMember(['purchases']));

    expect(screen.getByText('The owner confirms it once the money is in.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Confirm|Mark/ })).toBeNull();
  });

  test('a refund says what was spent, before and after', async () => {
    const { state, owner, addPurchase, openPurchase } = createPurchaseScenario();
    const purchase = addPurchase({ isConfirmed: true });
    debitVoucher(state, state.vouchers[0], { amountCents: 3000, actorUserId: owner.userId });
    await openPurchase(purchase);

    await pressControl('Mark as refunded');
    expect(
      screen.getByText(/voucher will be cancelled\. The customer has already spent R\$\s30\.00/),
    ).toBeOnTheScreen();
    await pressControl(/^Mark R\$\s100\.00 as refunded$/);

    expect(screen.getByText(/Cancelled · R\$\s30\.00 spent/)).toBeOnTheScreen();
  });
});

describe('Purchases on other screens', () => {
  test("the Dashboard's See all opens the pending purchases", async () => {
    const { owner, addPurchase, launchApp } = createPurchaseScenario();
    addPurchase();
    await launchApp('/business/dashboard', owner);

    fireEvent.press(screen.getAllByRole('button', { name: 'See all' })[0]);
    await advanceTime(0);

    expect(screen.getByRole('radio', { name: 'Pending' })).toBeChecked();
  });

  test('the Dashboard lists a paid purchase that has no voucher', async () => {
    const { owner, addPurchase, launchApp } = createPurchaseScenario();
    addPurchase().status = 'confirmed';

    await launchApp('/business/dashboard', owner);

    expect(screen.getByText('Paid, with no voucher')).toBeOnTheScreen();
  });

  test('Issue voucher links the purchase that was picked', async () => {
    const { state, owner, customer, addPurchase, launchApp } = createPurchaseScenario();
    const purchase = addPurchase();
    await launchApp('/business/issue', owner);
    await typeText('Customer', customer.email);

    await pressControl('Linked purchase (optional): None');
    await pressControl(/100\.00/, 'radio');
    await pressControl('Review');
    await pressControl(/^Issue R\$/);

    expect(state.vouchers).toMatchObject([{ purchaseId: purchase.id }]);
  });

  async function pickPurchase(typedValue) {
    const { owner, addPurchase, launchApp } = createPurchaseScenario();
    addPurchase();
    addPurchase({ amountCents: 3000, customerEmail: 'joao@example.com' });
    await launchApp('/business/issue', owner);
    if (typedValue) await typeText('Value', typedValue);
    await pressControl('Linked purchase (optional): None');
    await pressControl(/100\.00/, 'radio');
  }

  test("a picked purchase gives the voucher its customer and amount in place of the campaign's", async () => {
    await pickPurchase();

    await pressControl('Review');

    expect(screen.getByRole('button', { name: 'Issue R$ 100.00' })).toBeOnTheScreen();
  });

  test("picking another purchase replaces the first one's customer and amount", async () => {
    await pickPurchase();

    await pressControl(/^Linked purchase/);
    await pressControl(/30\.00/, 'radio');
    await pressControl('Review');

    expect(screen.getByText(/^for jo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issue R$ 30.00' })).toBeOnTheScreen();
  });

  test('a picked purchase leaves a typed value', async () => {
    await pickPurchase('75');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue(/75.00/);
  });
});
