import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../assets/theme';
import { Column } from './Flex';

/** The fixed controls, such as a search field, between the header of a list and its ChipBar. */
export function Toolbar({ children }) {
  return (
    <Column gap={12} style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: 4, paddingBottom: 7, paddingHorizontal: PAGE_MARGIN },
});
