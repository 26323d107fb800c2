import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { RichTextEditor } from './RichTextEditor';

// Only the web view is mocked, so the editor library's own React Native code runs.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const postMessage = jest.fn();

/** Renders the editor and returns its ref's value. */
function renderEditor(props) {
  const ref = createRef();
  render(<RichTextEditor ref={ref} label="Article text" {...props} />, {
    createNodeMock: () => ({ postMessage }),
  });
  return ref.current;
}

function emitPageMessage(message) {
  fireEvent(screen.getByLabelText('Article text'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
}

function listSentMessages() {
  return postMessage.mock.calls.map(([json]) => JSON.parse(json));
}

test('sends the initial HTML when the page loads', () => {
  renderEditor({ initialHtml: '<p>Draft</p>' });

  fireEvent(screen.getByLabelText('Article text'), 'load');

  expect(listSentMessages()).toContainEqual({
    type: 'content',
    name: 'setHtml',
    data: '<p>Draft</p>',
  });
});

test('reports edited HTML', () => {
  const onChange = jest.fn();
  renderEditor({ onChange });

  emitPageMessage({ type: 'CONTENT_CHANGE', data: '<p>Hello</p>' });

  expect(onChange).toHaveBeenCalledWith('<p>Hello</p>');
});

test('reports the names of the active formats', () => {
  const onFormatsChange = jest.fn();
  renderEditor({ onFormatsChange });

  emitPageMessage({
    type: 'SELECTION_CHANGE',
    data: ['bold', { type: 'fontSize', value: '3' }],
  });

  expect(onFormatsChange).toHaveBeenCalledWith(['bold']);
});

test('sends a format to the page', () => {
  renderEditor().applyFormat('heading2');

  expect(listSentMessages()).toEqual([{ type: 'heading2', name: 'result' }]);
});

test('sends a link to the page', () => {
  renderEditor().insertLink('https://example.com');

  expect(listSentMessages()).toMatchObject([
    { type: 'link', data: { url: 'https://example.com' } },
  ]);
});
