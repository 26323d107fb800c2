import '../test/nativeMocks';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Share } from 'react-native';
import { checkNotifications, request } from 'react-native-permissions';
import { createConnectivity } from './connectivity';
import { permissions } from './permissions';
import { sharing } from './sharing';

describe('connectivity', () => {
  test("probes the app's own API", () => {
    createConnectivity('https://api.example.com');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://api.example.com/ping',
        useNativeReachability: false,
      }),
    );
  });

  test.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as isOnline %s', (state, expected) => {
    NetInfo.addEventListener.mockImplementation(netInfoListener =>
      netInfoListener(state),
    );
    const listener = jest.fn();

    createConnectivity('https://api.example.com').subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('permissions', () => {
  test.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
    ['unavailable', false],
  ])('resolves a %s camera request with %s', async (status, expected) => {
    request.mockResolvedValue(status);

    expect(await permissions.requestPermission('camera')).toBe(expected);
  });

  test('reads the notification status from its result object', async () => {
    checkNotifications.mockResolvedValue({ status: 'granted', settings: {} });

    expect(await permissions.checkPermission('notifications')).toBe(true);
  });
});

describe('sharing', () => {
  test('copies text to the clipboard', () => {
    sharing.copyText('K7M4QX2');

    expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX2');
  });

  test('opens the system share sheet', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'dismissedAction' });

    await sharing.shareText('Join me');

    expect(share).toHaveBeenCalledWith({ message: 'Join me' });
  });
});
