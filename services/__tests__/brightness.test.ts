import { Platform } from 'react-native';
import { createBrightness } from '../device/brightness';

const USER_LEVEL = 0.3;
let mockLevel;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: async (level) => (mockLevel = level),
  restoreSystemBrightnessAsync: async () => (mockLevel = 'system'),
}));

const restoredLevel = Platform.OS === 'android' ? 'system' : USER_LEVEL;

beforeEach(() => {
  mockLevel = USER_LEVEL;
});

test('raise sets the full level', async () => {
  await createBrightness().raise();

  expect(mockLevel).toBe(1);
});

test("restore returns to the user's level after two raises", async () => {
  const brightness = createBrightness();
  await brightness.raise();
  await brightness.raise();

  await brightness.restore();

  expect(mockLevel).toBe(restoredLevel);
});

test('a restore that is called before the raise has finished still wins', async () => {
  const brightness = createBrightness();

  await Promise.all([brightness.raise(), brightness.restore()]);

  expect(mockLevel).toBe(restoredLevel);
});
