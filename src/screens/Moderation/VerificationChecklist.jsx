import { useTranslation } from 'react-i18next';
import { Hero, Icon, Row, Text } from '../../components';

const CHECK_ICONS = {
  organisation: 'domain',
  award: 'gift-outline',
  fees: 'cash-off',
};

export function VerificationChecklist() {
  const { t } = useTranslation();
  return (
    <Hero>
      <Text variant="heading" color="onHero" role="heading">
        {t('moderation.checklist.title')}
      </Text>
      {Object.entries(CHECK_ICONS).map(([checkName, icon]) => (
        <Row key={checkName} gap={12}>
          <Icon name={icon} size={20} color="onHero" />
          <Text color="onHero">
            {t(`moderation.checklist.checks.${checkName}`)}
          </Text>
        </Row>
      ))}
    </Hero>
  );
}
