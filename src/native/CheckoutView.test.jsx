import { fireEvent, render, screen } from '@testing-library/react-native';
import { CheckoutView } from './CheckoutView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props) {
  render(<CheckoutView url="https://pay.example.com/1" {...props} />);
  return screen.UNSAFE_getByType('WebView');
}

test('reports the URL of each page', () => {
  const onUrlChange = jest.fn();
  const webView = renderWebView({ onUrlChange });

  fireEvent(webView, 'navigationStateChange', {
    url: 'https://bank.example.com/verify',
    loading: true,
  });

  expect(onUrlChange).toHaveBeenCalledWith('https://bank.example.com/verify');
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as an error',
  eventName => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName, { nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
