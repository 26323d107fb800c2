import { Card, Text } from '../../components';
import { LinkedText } from '../../components/content/LinkedText';

export function DescriptionCard({ title, text }) {
  if (!text) {
    return null;
  }
  return (
    <Card gap={8}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <LinkedText text={text} />
    </Card>
  );
}
