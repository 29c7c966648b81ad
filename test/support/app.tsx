import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createRuntime } from '@/bootstrap/createRuntime';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import {
  createBusiness,
  createCampaign,
  createSession,
  findOrCreateUser,
  issueVoucher,
} from '@/dev/fake-api/records';
import { serializeAccount } from '@/dev/fake-api/serializers';
import { FakeState } from '@/dev/fake-api/state';
import { CUSTOMER_PROFILE_ID } from '@/store/session';
import { createTestDevice } from './services';

/** Wednesday, 12:00 in São Paulo. */
const START_TIME = new Date('2027-03-10T15:00:00.000Z');

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** Café Aurora with its owner's membership and an active campaign, a customer, and a phone. */
export function createScenario() {
  const state = new FakeState();
  const customer = findOrCreateUser(state, 'marina@example.com', { displayName: 'Marina Souza' });
  const owner = createBusiness(
    state,
    findOrCreateUser(state, 'helena@example.com', { displayName: 'Helena Martins' }),
    'Café Aurora',
  );
  const campaign = createCampaign(state, owner, {
    name: 'Birthday treat',
    category: 'food',
    color: '#0F766E',
    defaultValueCents: 5000,
    status: 'active',
  });
  const device = createTestDevice(state);

  /** Renders the real routes. `signedInAs` is a user or a membership; without it the stored session is used. */
  async function launchApp(url, signedInAs, serviceOverrides) {
    const runtime = createRuntime(device.createServices(serviceOverrides));
    if (signedInAs) {
      const user = state.users.find(({ id }) => id === (signedInAs.userId ?? signedInAs.id));
      // A copy, as a response would be.
      runtime.store.startSession(
        JSON.parse(JSON.stringify({ token: createSession(state, user), ...serializeAccount(state, user) })),
      );
      runtime.store.selectProfile(signedInAs.businessId ?? CUSTOMER_PROFILE_ID);
    }
    const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
    const { getPathname, unmount } = renderRouter('./app', { initialUrl: url, wrapper });
    await advanceTime(0);
    return { ...runtime, getPathname, unmount };
  }

  return {
    state,
    customer,
    owner,
    campaign,
    device,
    launchApp,
    issueVoucher: (fields = {}) =>
      issueVoucher(state, owner, { campaignId: campaign.id, customerUserId: customer.id, ...fields }),
  };
}

/** Runs the timers and requests of the next `milliseconds`, rendering in between as a phone would. */
export async function advanceTime(milliseconds) {
  const stepMs = 500;
  for (let elapsedMs = 0; elapsedMs < milliseconds; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, milliseconds - elapsedMs)));
  }
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setOnline(device, isOnline) {
  act(() => device.setOnline(isOnline));
  await advanceTime(0);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}
