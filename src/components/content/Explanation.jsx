import { Column, Row } from '../layout/Flex';
import { IconCircle } from './Icon';
import { Text } from './Text';

/** An icon beside a `title` and a `message` of any length. */
export function Explanation({ icon, tone, title, message, style }) {
  return (
    <Row gap={12} align="flex-start" style={style}>
      <IconCircle name={icon} tone={tone} />
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </Column>
    </Row>
  );
}
