import { RenderHTML } from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { PAGE_MARGIN } from '../../../assets/theme';
import { openLink } from '../../../components/content/LinkedText';
import { useTheme } from '../../../providers/ThemeProvider';
import { buildBulletStyle, buildReaderStyles } from './articleStyles';

// RenderHTML parses the article again whenever one of its props changes identity.
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: 2 };

/** Renders `html`, which the server has sanitized, as native text. */
export function ArticleBody({ html }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  const styleProps = useMemo(
    () => buildReaderStyles(colors, fontScale),
    [colors, fontScale],
  );
  const renderersProps = useMemo(
    () => ({
      a: { onPress: (event, href) => openLink(href) },
      ul: { markerBoxStyle: buildBulletStyle(fontScale) },
    }),
    [fontScale],
  );
  return (
    <RenderHTML
      source={source}
      contentWidth={width - 2 * PAGE_MARGIN}
      defaultTextProps={TEXT_PROPS}
      renderersProps={renderersProps}
      enableCSSInlineProcessing={false}
      {...styleProps}
    />
  );
}
