import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Flex';
import { Text } from './Text';

/** A heading above a group of content. `action` is an optional trailing control, such as "See all". */
export function Section({ title, action, children }) {
  return (
    <Column gap={12} style={styles.section}>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 4 } });
