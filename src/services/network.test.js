import NetInfo from '@react-native-community/netinfo';

import { emitAppState } from '../../test/deviceEvents';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'connected $isConnected and reachable $isInternetReachable is online $expected',
  ({ expected, ...state }) => {
    const onChange = jest.fn();
    createNetwork('https://api.example').subscribe(onChange);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(onChange).toHaveBeenLastCalledWith(expected);
  },
);

test('returning to the foreground checks the connection again', async () => {
  createNetwork('https://api.example').subscribe(jest.fn());

  await emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
