import '../test/nativeMocks';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('index.js registers an app that renders with the native adapters', async () => {
  NetInfo.addEventListener.mockImplementation(listener => {
    listener({ isConnected: false });
    return jest.fn();
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Dandali',
  );
  const Root = getRootComponent();

  render(<Root />);

  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
});
