import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Header,
  Screen,
  ScrollContent,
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
