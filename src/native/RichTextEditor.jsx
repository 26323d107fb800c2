import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

/**
 * An HTML editor that fills its parent and scrolls inside it. `editorStyle` must be memoized, and `initialHtml`
 * is read when the page loads. Formats have the library's action names, such as "bold" and "heading2".
 * `ref` has `applyFormat(format)`, `insertLink(url)` and `dismissKeyboard()`.
 */
export function RichTextEditor({
  ref,
  label,
  placeholder,
  initialHtml,
  editorStyle,
  onChange,
  onFormatsChange,
}) {
  const editorRef = useRef(null);

  useImperativeHandle(ref, () => ({
    applyFormat(format) {
      editorRef.current.showAndroidKeyboard();
      editorRef.current.sendAction(format, 'result');
    },
    // Without a title, the link takes the selected text, or else the URL.
    insertLink: url => editorRef.current.insertLink('', url),
    dismissKeyboard: () => editorRef.current.dismissKeyboard(),
  }));

  // The library mixes format names with `{ type, value }` objects for colours and sizes.
  const handleSelectionChange = useEffectEvent(items =>
    onFormatsChange(items.filter(item => typeof item === 'string')),
  );
  useEffect(() => {
    editorRef.current.registerToolbar(items => handleSelectionChange(items));
  }, []);

  // Pasted markup would load remote images and show styles that the server removes.
  return (
    <RichEditor
      ref={editorRef}
      accessibilityLabel={label}
      placeholder={placeholder}
      initialContentHTML={initialHtml}
      editorStyle={editorStyle}
      useContainer={false}
      defaultParagraphSeparator="p"
      pasteAsPlainText
      autoCapitalize="sentences"
      autoCorrect
      onChange={onChange}
    />
  );
}
