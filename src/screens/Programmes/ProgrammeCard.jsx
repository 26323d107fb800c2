import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Tag } from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ProgrammeSummary } from './ProgrammeSummary';
import { VerificationTag } from './VerificationTag';

export const ProgrammeCard = memo(function ProgrammeCard({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate(PROGRAMME_ROUTES.detail, {
          programmeId: programme.id,
        })
      }
    >
      <ProgrammeSummary programme={programme}>
        <VerificationTag programme={programme} />
        {programme.applicationStatus ? (
          <Tag tone="primary" label={t('jobs.applied')} />
        ) : null}
      </ProgrammeSummary>
    </Card>
  );
});
