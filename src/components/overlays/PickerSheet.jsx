import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../assets/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { SearchField } from '../controls/SearchField';
import { Touchable } from '../controls/Touchable';
import { SheetFrame } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

function getSearchKey(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’-]/g, '')
    .toLowerCase();
}

function moveOptionToStart(options, value) {
  return [
    ...options.filter(option => option.value === value),
    ...options.filter(option => option.value !== value),
  ];
}

function OptionRow({ option, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {option.prefix ? <Text variant="header">{option.prefix}</Text> : null}
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'primary' : 'text'}
        style={styles.fill}
      >
        {option.label}
      </Text>
      {option.detail ? (
        <Text color="textSecondary">{option.detail}</Text>
      ) : null}
      {isSelected ? <Icon name="check" color="primary" /> : null}
    </Touchable>
  );
}

function OpenPickerSheet({ sheet, title, options, value, onChange }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // The order follows the initial value, so that rows do not move while the sheet closes.
  const [initialValue] = useState(value);
  const orderedOptions = isSearchable
    ? moveOptionToStart(options, initialValue)
    : options;
  const matchingOptions = orderedOptions.filter(({ label, detail = '' }) =>
    getSearchKey(label + detail).includes(getSearchKey(searchText)),
  );

  function handleSelect(option) {
    onChange(option.value);
    sheet.close();
  }

  const searchableProps = {
    detents: [0.85],
    style: styles.fill,
    toolbar: (
      <SearchField
        placeholder={t('common.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    ),
  };
  return (
    <SheetFrame
      sheet={sheet}
      title={title}
      scrollableRef={listRef}
      {...(isSearchable && searchableProps)}
    >
      <FlatList
        ref={listRef}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.value === value}
            onPress={() => handleSelect(item)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" isCentered style={styles.emptyMessage}>
            {t('states.noOptions')}
          </Text>
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </SheetFrame>
  );
}

/** Picks one of `options` (`{ value, label, prefix?, detail? }`). A long list gets a search field. */
export function PickerSheet(props) {
  return props.sheet.isOpen ? <OpenPickerSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingBottom: PAGE_MARGIN },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingHorizontal: PAGE_MARGIN,
  },
  emptyMessage: { padding: 32 },
});
