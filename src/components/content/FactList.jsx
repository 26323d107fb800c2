import { Column, Row } from '../layout/Flex';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Text } from './Text';

/** A card of two or three `facts` (`{ icon, value, caption }`) side by side. */
export function FactList({ facts }) {
  return (
    <Card>
      <Row align="flex-start">
        {facts.map(({ icon, value, caption }) => (
          <Column key={icon} flex={1} gap={6} align="center">
            <IconCircle name={icon} size={44} />
            <Column>
              <Text variant="bodyStrong" isCentered>
                {value}
              </Text>
              <Text variant="secondary" isCentered>
                {caption}
              </Text>
            </Column>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
