import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetwork } from '../device/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the network state is read again on a return to the foreground', () => {
  createNetwork('https://api.example.com');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');
  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
