import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../../components';

const OPTIONAL_FIELDS = ['avatarUrl', 'headline', 'bio', 'skills'];

/** Shows how many optional fields of `profile` are filled and suggests the next one. It is empty once all are. */
export function ProfileStrength({ profile }) {
  const { t } = useTranslation();
  const emptyFields = OPTIONAL_FIELDS.filter(name => !profile[name]?.length);
  if (emptyFields.length === 0) {
    return null;
  }
  const total = OPTIONAL_FIELDS.length;
  const filledCount = total - emptyFields.length;
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="secondaryStrong">{t('profile.strength.title')}</Text>
        <Text variant="secondary">
          {t('profile.strength.progress', { filledCount, total })}
        </Text>
      </Row>
      <ProgressBar
        label={t('profile.strength.title')}
        progress={filledCount / total}
        color="success"
      />
      <Text variant="secondary">
        {t(`profile.strength.suggestions.${emptyFields[0]}`)}
      </Text>
    </Column>
  );
}
