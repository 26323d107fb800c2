import { useImperativeHandle, useRef, useState } from 'react';

const BLOCK_TAGS = { paragraph: 'p', heading2: 'h2', quote: 'blockquote' };
const COMMANDS = {
  bold: 'bold',
  italic: 'italic',
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
  undo: 'undo',
};

function listActiveFormats() {
  const blockTag = document.queryCommandValue('formatBlock');
  return [
    ...Object.keys(BLOCK_TAGS).filter(
      format => BLOCK_TAGS[format] === blockTag,
    ),
    ...Object.keys(COMMANDS).filter(format =>
      document.queryCommandState(COMMANDS[format]),
    ),
  ];
}

function buildStyleSheet({
  color,
  caretColor,
  placeholderColor,
  contentCSSText,
  cssText,
}) {
  return `.rich-text-editor {
    flex: 1 1 0; overflow-y: auto; outline: none; color: ${color}; caret-color: ${caretColor};
    ${contentCSSText}
    font-family: Roboto;
    &:empty::before { content: attr(aria-placeholder); color: ${placeholderColor}; }
    ${cssText}
  }`;
}

export function RichTextEditor({
  ref,
  label,
  placeholder,
  initialHtml,
  editorStyle,
  onChange,
  onFormatsChange,
}) {
  const elementRef = useRef(null);
  const savedRangeRef = useRef(null);
  const [innerHtml] = useState({ __html: initialHtml });

  function runCommand(command, value) {
    const hadFocus = document.activeElement === elementRef.current;
    elementRef.current.focus();
    if (!hadFocus && savedRangeRef.current) {
      getSelection().removeAllRanges();
      getSelection().addRange(savedRangeRef.current);
    }
    document.execCommand(command, false, value);
    onFormatsChange(listActiveFormats());
  }

  useImperativeHandle(ref, () => ({
    applyFormat: format =>
      format in BLOCK_TAGS
        ? runCommand('formatBlock', BLOCK_TAGS[format])
        : runCommand(COMMANDS[format]),
    insertLink: url => runCommand('createLink', url),
    dismissKeyboard: () => elementRef.current.blur(),
  }));

  function handleSelect() {
    savedRangeRef.current = getSelection().getRangeAt(0).cloneRange();
    onFormatsChange(listActiveFormats());
  }

  function handlePaste(event) {
    event.preventDefault();
    runCommand('insertText', event.clipboardData.getData('text/plain'));
  }

  return (
    <>
      <style>{buildStyleSheet(editorStyle)}</style>
      <div
        ref={elementRef}
        className="rich-text-editor"
        contentEditable
        role="textbox"
        aria-label={label}
        aria-placeholder={placeholder}
        dangerouslySetInnerHTML={innerHtml}
        onInput={event => onChange(event.currentTarget.innerHTML)}
        onFocus={() =>
          document.execCommand('defaultParagraphSeparator', false, 'p')
        }
        onSelect={handleSelect}
        onPaste={handlePaste}
      />
    </>
  );
}
