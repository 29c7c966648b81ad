import { screen } from 'expo-router/testing-library';
import { findOrCreateUser } from '@/dev/fake-api/records';
import { pressControl, setOnline, typeText } from '../support/app';
import { setSwitch } from '../support/forms';
import { createPurchaseScenario } from '../support/purchases';
import { respondWithError, respondWithJson } from '../support/services';

const PIX_SETTINGS = { pixKey: 'pix@example.com', pixKeyType: 'email', pixCity: 'Recife' };
const EMPTY_PIX_SETTINGS = { pixKey: null, pixKeyType: null, pixCity: null };

describe('New purchase', () => {
  async function fillPurchaseForm(scenario, member = scenario.owner) {
    const app = await scenario.launchApp('/business/new-purchase', member);
    await typeText('Amount', '100,00');
    await typeText(/^Customer/, 'marina@example.com');
    return app;
  }

  function offerLinks(device) {
    device.intercept(
      'GET /purchases/options',
      respondWithJson({ isLinkAvailable: true, isPixAvailable: true }),
    );
  }

  test('a link purchase opens on its QR code', async () => {
    const scenario = createPurchaseScenario();
    offerLinks(scenario.device);
    await fillPurchaseForm(scenario);

    await pressControl(/Payment link/, 'radio');
    await pressControl('Create payment link');

    expect(screen.getByLabelText('QR code of the payment link')).toBeOnTheScreen();
    expect(scenario.state.purchases).toMatchObject([
      { method: 'link', tenderType: null, amountCents: 10_000 },
    ]);
  });

  test('without a provider, the link option cannot be chosen and says why', async () => {
    await fillPurchaseForm(createPurchaseScenario());

    expect(screen.queryByRole('radio', { name: /Payment link/ })).toBeNull();
    expect(screen.getByText('Not available: no payment provider is connected')).toBeOnTheScreen();
  });

  test('a retry after a provider failure repeats the idempotency key', async () => {
    const scenario = createPurchaseScenario();
    const keys = [];
    offerLinks(scenario.device);
    scenario.device.intercept('POST /purchases', (request) => {
      keys.push(request.headers.get('idempotency-key'));
      return respondWithError('service_unavailable', { reason: 'payment_provider_failed' })();
    });
    await fillPurchaseForm(scenario);
    await pressControl(/Payment link/, 'radio');

    await pressControl('Create payment link');
    await pressControl('Create payment link');

    expect(screen.getByText(/The payment provider did not answer/)).toBeOnTheScreen();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('the owner records and confirms a gift in one step', async () => {
    const scenario = createPurchaseScenario();
    await fillPurchaseForm(scenario);

    await setSwitch('Already received', true);
    await setSwitch('It is a gift', true);
    await typeText('Recipient’s e-mail', ' Joao@Example.com ');
    await pressControl('Record and confirm');

    const recipient = findOrCreateUser(scenario.state, 'joao@example.com');
    expect(scenario.state.vouchers).toMatchObject([{ customerUserId: recipient.id, valueCents: 10_000 }]);
  });

  test('a voucher needs a customer', async () => {
    const scenario = createPurchaseScenario();
    await fillPurchaseForm(scenario);
    await typeText(/^Customer/, '');

    await pressControl('Record purchase');

    expect(screen.getByText(/Say who gets the voucher/)).toBeOnTheScreen();
    expect(scenario.state.purchases).toEqual([]);
  });

  test('fields that were hidden again neither block the purchase nor are sent', async () => {
    const scenario = createPurchaseScenario();
    await fillPurchaseForm(scenario);
    await setSwitch('It is a gift', true);
    await pressControl('Record purchase');

    await setSwitch('Issue a voucher', false);
    await pressControl('Record purchase');

    expect(scenario.state.purchases).toMatchObject([{ autoIssue: null }]);
  });

  test('a member with only the purchases permission can neither confirm nor issue', async () => {
    const scenario = createPurchaseScenario();

    await fillPurchaseForm(scenario, scenario.addMember(['purchases']));

    expect(screen.queryByLabelText('Already received')).toBeNull();
    expect(screen.queryByLabelText('Issue a voucher')).toBeNull();
  });

  test('offline, the form says so', async () => {
    const scenario = createPurchaseScenario();
    await fillPurchaseForm(scenario);

    await setOnline(scenario.device, false);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });
});

describe('Pix settings', () => {
  async function openSettings(settings) {
    const { owner, device, launchApp } = createPurchaseScenario();
    device.intercept('GET /business/pix', () => respondWithJson(settings)());
    await launchApp('/business/pix', owner);
    return device;
  }

  test('saving shows the key as the server stored it', async () => {
    const settings = { ...EMPTY_PIX_SETTINGS };
    const device = await openSettings(settings);
    device.intercept('PUT /business/pix', () => respondWithJson(Object.assign(settings, PIX_SETTINGS))());
    await typeText('Pix key', ' Pix@Example.com');
    await typeText('City', 'Recife');

    await pressControl('Save');

    expect(screen.getByText('pix@example.com')).toBeOnTheScreen();
    expect(screen.getByText(/^Saved\./)).toBeOnTheScreen();
  });

  test('a refused key is explained and stays typed', async () => {
    const device = await openSettings(PIX_SETTINGS);
    device.intercept(
      'PUT /business/pix',
      respondWithError('invalid_request', { field: 'pixKey', reason: 'ambiguous_pix_key' }),
    );
    await typeText('Pix key', '51998259765');

    await pressControl('Save');

    expect(screen.getByText(/That could be a CPF or a mobile number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('51998259765')).toBeOnTheScreen();
  });

  test('removing the key asks first', async () => {
    const device = await openSettings(PIX_SETTINGS);

    await pressControl('Remove key');

    expect(screen.getByText('Remove the Pix key?')).toBeOnTheScreen();
    expect(device.requests).not.toContain('DELETE /business/pix');
  });
});
