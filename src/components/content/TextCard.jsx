import { Card } from './Card';
import { LinkedText } from './LinkedText';
import { Text } from './Text';

/** A heading above a member's `text`, or nothing if that is empty. Other props go to LinkedText. */
export function TextCard({ title, text, ...props }) {
  if (!text) {
    return null;
  }
  return (
    <Card gap={6}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <LinkedText text={text} {...props} />
    </Card>
  );
}
