import { StyleSheet } from 'react-native';
import { ListRow } from '../content/ListRow';
import { Sheet } from './Sheet';

/** A menu. Each of `actions` holds ListRow props; its `onPress` runs after the sheet has closed. */
export function ActionSheet({ sheet, title, actions }) {
  async function handleSelect(action) {
    await sheet.close();
    action.onPress();
  }

  return (
    <Sheet sheet={sheet} title={title} contentStyle={styles.content}>
      {actions.map(action => (
        <ListRow
          key={action.title}
          {...action}
          hasChevron={false}
          onPress={() => handleSelect(action)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 0, paddingHorizontal: 2 } });
