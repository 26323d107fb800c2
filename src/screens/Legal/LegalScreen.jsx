import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Header,
  Screen,
  ScrollContent,
  Text,
} from '../../components';

export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { title, introduction, sections } = t(
    `legal.${route.params.documentName}`,
    { returnObjects: true },
  );
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <Text color="textSecondary">{introduction}</Text>
        <Card gap={20} padding={16}>
          {sections.map(({ heading, body }) => (
            <Column key={heading} gap={4}>
              <Text variant="heading" role="heading">
                {heading}
              </Text>
              <Text selectable>{body}</Text>
            </Column>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
