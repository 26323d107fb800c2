// The reader and the editor share these values, so that an article looks the same in both.
import { PAGE_MARGIN } from '../../../assets/theme';

const BODY_STYLE = { fontSize: 17, lineHeight: 28, fontWeight: '400' };
const HEADING_STYLE = { fontSize: 21, lineHeight: 28, fontWeight: '700' };
const QUOTE_STYLE = { fontSize: 19, lineHeight: 29, fontWeight: '500' };
const BLOCK_GAP = 16;
const HEADING_GAP = 8;
const QUOTE_BORDER_WIDTH = 4;

export const ARTICLE_TITLE_STYLE = {
  fontSize: 26,
  lineHeight: 32,
  fontWeight: '700',
};

/** Returns the style props of RenderHTML. */
export function buildReaderStyles(colors, fontScale) {
  const block = { marginTop: 0, marginBottom: BLOCK_GAP };
  const heading = {
    ...HEADING_STYLE,
    marginTop: HEADING_GAP,
    marginBottom: HEADING_GAP,
  };
  return {
    baseStyle: { ...BODY_STYLE, color: colors.text },
    tagsStyles: {
      p: block,
      h2: heading,
      h3: { ...heading, fontSize: 18 },
      // The padding is the width of the marker, which is clipped to it. 30 points hold two digits.
      ul: { ...block, paddingLeft: 20 * fontScale },
      ol: { ...block, paddingLeft: 30 * fontScale },
      li: { marginBottom: 6, paddingLeft: 4 },
      a: { color: colors.primary, textDecorationColor: colors.primary },
      hr: { ...block, backgroundColor: colors.border },
      blockquote: {
        ...block,
        ...QUOTE_STYLE,
        marginLeft: 0,
        marginRight: 0,
        paddingLeft: BLOCK_GAP,
        borderLeftWidth: QUOTE_BORDER_WIDTH,
        borderLeftColor: colors.coin,
      },
    },
  };
}

/** RenderHTML centres a bullet on the unscaled line height. */
export function buildBulletStyle(fontScale) {
  return { top: ((fontScale - 1) * BODY_STYLE.lineHeight) / 2 };
}

function formatFontCss({ fontSize, lineHeight, fontWeight }) {
  return `font-size: ${fontSize}px; line-height: ${lineHeight / fontSize}; font-weight: ${fontWeight};`;
}

/** Returns the `editorStyle` of the RichTextEditor adapter. */
export function buildEditorStyle(colors) {
  return {
    backgroundColor: colors.background,
    color: colors.text,
    caretColor: colors.primary,
    placeholderColor: colors.textSecondary,
    contentCSSText: `padding: 12px ${PAGE_MARGIN}px; font-family: system-ui; ${formatFontCss(BODY_STYLE)}`,
    cssText: `
      p, ul, ol, blockquote { margin: 0 0 ${BLOCK_GAP}px; }
      ul, ol { padding-left: 24px; }
      h2, h3 { margin: 0 0 ${HEADING_GAP}px; ${formatFontCss(HEADING_STYLE)} }
      a { color: ${colors.primary}; }
      blockquote {
        padding: 0 0 0 ${BLOCK_GAP}px;
        border-left: ${QUOTE_BORDER_WIDTH}px solid ${colors.coin};
        ${formatFontCss(QUOTE_STYLE)}
      }`,
  };
}
