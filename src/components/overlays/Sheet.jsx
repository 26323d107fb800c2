import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';

// The default, a relative footer, stays behind the keyboard.
const FOOTER_OPTIONS = { position: 'absolute' };

/**
 * Returns the controller of a Sheet. Await `close()` before navigating or opening a system picker:
 * iOS cannot present a view controller while another is being dismissed.
 */
export function useSheet() {
  const ref = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const methods = useMemo(
    () => ({
      open() {
        Keyboard.dismiss();
        setIsOpen(true);
      },
      async close() {
        await ref.current?.dismiss();
        setIsOpen(false);
      },
      handleDismiss: () => setIsOpen(false),
    }),
    [],
  );
  return { ref, isOpen, ...methods };
}

/** A titled bottom sheet whose `children` supply the scrollable that `scrollableRef` points to. */
export function SheetFrame({
  sheet,
  title,
  subtitle,
  toolbar,
  footer,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!sheet.isOpen) {
    return null;
  }
  const header = (
    <Column gap={4} style={styles.header}>
      <Row>
        <Column flex={1}>
          <Text variant="header" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={sheet.close}
          style={styles.closeButton}
        />
      </Row>
      {toolbar}
    </Column>
  );
  return (
    <TrueSheet
      ref={sheet.ref}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={RADIUS.sheet}
      backgroundColor={colors.surface}
      backgroundStyle={{ backgroundColor: colors.surface }}
      header={header}
      footer={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      footerOptions={FOOTER_OPTIONS}
      footerStyle={{ backgroundColor: colors.surface }}
      onDidDismiss={sheet.handleDismiss}
      {...props}
    />
  );
}

/** A bottom sheet that is as tall as its content and scrolls beyond the height of the screen. */
export function Sheet({ contentStyle, children, ...props }) {
  const scrollRef = useRef(null);
  return (
    <SheetFrame scrollableRef={scrollRef} {...props}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 18, paddingBottom: 8, paddingHorizontal: PAGE_MARGIN },
  subtitle: { marginBottom: 6 },
  closeButton: { marginRight: -10 },
  content: {
    gap: 16,
    paddingBottom: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
  footer: {
    gap: 8,
    paddingTop: 4,
    paddingBottom: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
});
