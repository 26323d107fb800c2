import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../layout/Flex';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Text } from './Text';

// The window width that one character of a value needs, with its share of the margins.
const WIDTH_PER_CHARACTER = 10;

function useFitsInColumns(facts) {
  const { width, fontScale } = useWindowDimensions();
  const maxWordLength = width / fontScale / facts.length / WIDTH_PER_CHARACTER;
  return facts
    .flatMap(fact => String(fact.value).split(' '))
    .every(word => word.length <= maxWordLength);
}

function FactColumn({ icon, value, caption }) {
  return (
    <Column flex={1} gap={6} align="center">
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
  );
}

function FactRow({ icon, value, caption }) {
  return (
    <Row gap={12}>
      <IconCircle name={icon} />
      <Column flex={1}>
        <Text variant="bodyStrong">{value}</Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
    </Row>
  );
}

/** A card of two or three `facts` (`{ icon, value, caption }`): side by side, or stacked if a word is too wide. */
export function FactList({ facts }) {
  if (!useFitsInColumns(facts)) {
    return (
      <Card>
        {facts.map(fact => (
          <FactRow key={fact.icon} {...fact} />
        ))}
      </Card>
    );
  }
  return (
    <Card>
      <Row align="flex-start">
        {facts.map(fact => (
          <FactColumn key={fact.icon} {...fact} />
        ))}
      </Row>
    </Card>
  );
}
