import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, TOUCH_TARGET } from '../../../assets/theme';
import { IconButton, Row, useSheet } from '../../../components';
import { useTheme } from '../../../providers/ThemeProvider';
import { LinkSheet } from './LinkSheet';

const FORMATS = [
  { name: 'bold', icon: 'format-bold', labelKey: 'articles.format.bold' },
  { name: 'italic', icon: 'format-italic', labelKey: 'articles.format.italic' },
  {
    name: 'heading2',
    icon: 'format-size',
    labelKey: 'articles.format.heading',
  },
  {
    name: 'quote',
    icon: 'format-quote-close',
    labelKey: 'articles.format.quote',
  },
  {
    name: 'paragraph',
    icon: 'format-pilcrow',
    labelKey: 'articles.format.paragraph',
  },
  {
    name: 'unorderedList',
    icon: 'format-list-bulleted',
    labelKey: 'articles.format.bulletedList',
  },
  {
    name: 'orderedList',
    icon: 'format-list-numbered',
    labelKey: 'articles.format.numberedList',
  },
];

/** Returns the space between buttons at which `width` ends in the middle of one, which shows that the row scrolls. */
function getButtonGap(width) {
  const wholeButtonsWidth = width - TOUCH_TARGET / 2;
  const buttonCount = Math.floor(wholeButtonsWidth / TOUCH_TARGET);
  return wholeButtonsWidth / buttonCount - TOUCH_TARGET;
}

/** The controls of the RichTextEditor adapter that `editorRef` points to. */
export function FormatToolbar({ editorRef, activeFormats }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const linkSheet = useSheet();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { width } = useWindowDimensions();
  const gap = getButtonGap(isKeyboardVisible ? width - TOUCH_TARGET : width);
  const activeStyle = [
    styles.activeButton,
    { backgroundColor: colors.primaryContainer },
  ];

  function handleOpenLinkSheet() {
    editorRef.current.dismissKeyboard();
    linkSheet.open();
  }

  function renderFormatButton({ name, icon, labelKey }) {
    const isActive = activeFormats.includes(name);
    return (
      <IconButton
        key={name}
        icon={icon}
        label={t(labelKey)}
        color={isActive ? 'primary' : 'text'}
        aria-selected={isActive}
        onPress={() => editorRef.current.applyFormat(name)}
        style={isActive && activeStyle}
      />
    );
  }

  return (
    <Row
      gap={0}
      style={[
        styles.toolbar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.buttons, { gap }]}
      >
        {FORMATS.map(renderFormatButton)}
        <IconButton
          icon="link-variant"
          color="text"
          label={t('articles.link.title')}
          onPress={handleOpenLinkSheet}
        />
        <IconButton
          icon="undo"
          color="text"
          label={t('articles.format.undo')}
          onPress={() => editorRef.current.applyFormat('undo')}
        />
      </ScrollView>
      {isKeyboardVisible ? (
        <IconButton
          icon="keyboard-close-outline"
          label={t('articles.format.hideKeyboard')}
          onPress={() => editorRef.current.dismissKeyboard()}
        />
      ) : null}
      <LinkSheet
        sheet={linkSheet}
        onInsert={url => editorRef.current.insertLink(url)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderTopWidth: 1 },
  buttons: { paddingVertical: 4 },
  activeButton: { borderRadius: RADIUS.card },
});
