import { RenderHTML } from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { PAGE_MARGIN } from '../../../assets/theme';
import { openLink } from '../../../components/content/LinkedText';
import { useTheme } from '../../../providers/ThemeProvider';
import { buildReaderStyles } from './articleStyles';

// RenderHTML parses the article again whenever one of its props changes identity.
const RENDERERS_PROPS = { a: { onPress: (event, href) => openLink(href) } };
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: 2 };

/** Renders `html`, which the server has sanitized, as native text. */
export function ArticleBody({ html }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  const styleProps = useMemo(() => buildReaderStyles(colors), [colors]);
  return (
    <RenderHTML
      source={source}
      contentWidth={width - 2 * PAGE_MARGIN}
      defaultTextProps={TEXT_PROPS}
      renderersProps={RENDERERS_PROPS}
      enableCSSInlineProcessing={false}
      {...styleProps}
    />
  );
}
