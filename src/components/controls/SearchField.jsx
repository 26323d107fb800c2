import { MAX_SEARCH_LENGTH } from '@dandali/common/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDebounce } from 'use-debounce';
import { RADIUS, TOUCH_TARGET, TYPOGRAPHY } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Row } from '../layout/Flex';
import { IconButton } from './IconButton';

const SEARCH_DEBOUNCE_MS = 300;

/** Returns the field's `text` and `setText`, and `searchQuery`: the debounced text, or undefined when empty. */
export function useSearchText(initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return { text, setText, searchQuery: (text && debouncedText) || undefined };
}

export function SearchField({ placeholder, value, onChangeText, flex }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      flex={flex}
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: colors.text }]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 12, borderWidth: 1, borderRadius: RADIUS.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
