import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useContents } from '../../api/content';
import {
  Button,
  ChipTabs,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Screen,
  SearchField,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';

/**
 * The searchable list of one content `kind`. Each of `tabs` is `{ label, filters, emptyTitle, emptyMessage, emptyActionLabel? }`.
 * An empty tab offers the editor, or with `emptyActionLabel` the first tab. Other props go to PagedList.
 */
export function ContentListScreen({
  kind,
  icon,
  title,
  searchPlaceholder,
  tabs,
  editorRoute,
  createLabel,
  shortCreateLabel,
  ...listProps
}) {
  const navigation = useNavigation();
  const { text, setText, searchQuery } = useSearchText();
  const [tabIndex, setTabIndex] = useState(0);
  const tab = tabs[tabIndex];
  const query = useContents({ kind, q: searchQuery, ...tab.filters });

  function handleCreate() {
    navigation.navigate(editorRoute);
  }

  function handleClear() {
    setText('');
    setTabIndex(0);
  }

  function renderEmptyState() {
    if (searchQuery) {
      return <NoResults onClear={handleClear} />;
    }
    const action = tab.emptyActionLabel ? (
      <Button label={tab.emptyActionLabel} onPress={handleClear} />
    ) : (
      <Button label={createLabel} onPress={handleCreate} />
    );
    return (
      <EmptyState
        icon={icon}
        title={tab.emptyTitle}
        message={tab.emptyMessage}
        action={action}
      />
    );
  }

  const createButton = (
    <Button
      variant="text"
      isCompact
      icon="plus"
      label={shortCreateLabel}
      aria-label={createLabel}
      onPress={handleCreate}
    />
  );
  return (
    <Screen
      header={<Header title={title} actions={createButton} />}
      query={query}
    >
      <Toolbar>
        <SearchField
          placeholder={searchPlaceholder}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <ChipTabs
        options={tabs.map(({ label }, index) => ({ label, value: index }))}
        value={tabIndex}
        onChange={setTabIndex}
      />
      <PagedList query={query} emptyState={renderEmptyState()} {...listProps} />
    </Screen>
  );
}
