import { Card, Text } from '../../components';
import { LinkedText } from '../../components/content/LinkedText';

/** A heading above a member's `text`. */
export function TextCard({ title, text }) {
  return (
    <Card gap={6}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <LinkedText selectable text={text} />
    </Card>
  );
}
