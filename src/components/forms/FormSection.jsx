import { Card } from '../content/Card';
import { IconCircle } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';

/** A card of related fields under a heading. `description` is optional. */
export function FormSection({ icon, tone, title, description, children }) {
  return (
    <Card gap={16}>
      <Row gap={10}>
        <IconCircle name={icon} tone={tone} size={36} />
        <Column flex={1}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
