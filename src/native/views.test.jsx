import '../test/nativeMocks';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { CachedImage } from './CachedImage';
import { DatePicker } from './DatePicker';
import { PdfView } from './PdfView';

const PDF_SOURCE = {
  uri: 'https://api.example.com/media/document/1',
  headers: { Authorization: 'Bearer token' },
};

test('CachedImage passes its URI as the source', () => {
  render(<CachedImage uri="https://api.example.com/media/image/1" />);

  expect(screen.root).toHaveProp('source', {
    uri: 'https://api.example.com/media/image/1',
  });
});

test('CachedImage reports a failed load', () => {
  const onError = jest.fn();
  render(
    <CachedImage
      uri="https://api.example.com/media/image/1"
      onError={onError}
    />,
  );

  screen.root.props.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('DatePicker reports the chosen date', () => {
  const onChange = jest.fn();
  render(
    <DatePicker
      mode="date"
      value={new Date(2000, 0, 1)}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.root.props;

  onValueChange({}, new Date(1998, 5, 15));

  expect(onChange).toHaveBeenLastCalledWith(new Date(1998, 5, 15));
});

test('PdfView verifies TLS certificates', () => {
  render(<PdfView source={PDF_SOURCE} />);

  expect(screen.root).toHaveProp('trustAllCerts', false);
});

test('PdfView deletes its finished or partial download when it closes', () => {
  render(<PdfView source={PDF_SOURCE} />);
  const { cacheFileName } = screen.root.props.source;

  screen.unmount();

  expect(ReactNativeBlobUtil.fs.unlink.mock.calls).toEqual([
    [`/cache/${cacheFileName}`],
    [`/cache/${cacheFileName}.tmp`],
  ]);
});

test.each([
  ['Password required or incorrect password.', true],
  [`DownloadFailed:${PDF_SOURCE.uri}`, false],
])(
  'PdfView reports "%s" with isPasswordRequired %s',
  (message, isPasswordRequired) => {
    const onError = jest.fn();
    render(<PdfView source={PDF_SOURCE} onError={onError} />);

    screen.root.props.onError(new Error(message));

    expect(onError).toHaveBeenCalledWith({ isPasswordRequired });
  },
);

test('PdfView reports no progress for a download of unknown length', () => {
  const renderProgress = jest.fn();
  render(<PdfView source={PDF_SOURCE} renderProgress={renderProgress} />);

  screen.root.props.renderActivityIndicator(-4096);

  expect(renderProgress).toHaveBeenCalledWith(0);
});
