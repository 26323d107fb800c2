import { parseLinkUrl } from '@dandali/common/links.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text as NativeText, StyleSheet } from 'react-native';
import { useApi } from '../../api/context';
import { useTheme } from '../../providers/ThemeProvider';
import { hasLinkScreen, openLinkScreen } from '../../utils/linkScreens';
import { getFoldIndex, splitTextSegments } from '../../utils/textSegments';
import { showErrorToast } from '../overlays/toast';
import { Text } from './Text';

export function openLink(href) {
  Linking.openURL(href).catch(() =>
    showErrorToast({ code: 'LINK_UNSUPPORTED' }),
  );
}

/** A member's `text` with tappable links. `isFoldable` shortens a long text until it is tapped. Other props go to Text. */
export function LinkedText({ text, isFoldable = false, onPress, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { apiUrl } = useApi();
  // Holds the text instead of a flag, so that a recycled list row starts folded.
  const [expandedText, setExpandedText] = useState(null);
  const endIndex =
    isFoldable && expandedText !== text ? getFoldIndex(text) : text.length;
  const isFolded = endIndex < text.length;
  const segments = useMemo(
    () => splitTextSegments(text, endIndex),
    [text, endIndex],
  );

  // iOS opens an app's own universal links in the browser, so they are not passed to the system.
  function handleLinkPress(href) {
    const link = parseLinkUrl(href, apiUrl);
    if (link && hasLinkScreen(link)) {
      openLinkScreen(link);
    } else {
      openLink(href);
    }
  }

  return (
    <Text
      suppressHighlighting
      onPress={isFolded ? () => setExpandedText(text) : onPress}
      {...props}
    >
      {segments.map(segment =>
        segment.href ? (
          <NativeText
            key={segment.start}
            role="link"
            onPress={() => handleLinkPress(segment.href)}
            style={[styles.link, { color: colors[props.color ?? 'primary'] }]}
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
      {isFolded ? (
        <>
          {'… '}
          <Text variant="bodyStrong" color={props.color ?? 'primary'}>
            {t('linkedText.seeMore')}
          </Text>
        </>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
