import { useTranslation } from 'react-i18next';
import {
  Card,
  Header,
  Row,
  Screen,
  ScrollContent,
  Tag,
  Text,
} from '../../components';
import { IntroductionHero } from '../../components/content/IntroductionHero';
import { LEGAL_DOCUMENT_ICONS } from './documents';

export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { documentName } = route.params;
  const { title, introduction, sections } = t(`legal.${documentName}`, {
    returnObjects: true,
  });
  return (
    <Screen
      header={<Header title={title} />}
      offlineMessage={t('settings.worksOffline')}
    >
      <ScrollContent>
        <IntroductionHero
          icon={LEGAL_DOCUMENT_ICONS[documentName]}
          message={introduction}
        />
        {sections.map(({ heading, body }, index) => (
          <Card key={heading} gap={8}>
            <Row gap={10}>
              <Tag tone="primary" label={index + 1} />
              <Text variant="heading" role="heading">
                {heading}
              </Text>
            </Row>
            <Text selectable>{body}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
