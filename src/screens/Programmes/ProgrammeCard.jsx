import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  CompanyLogo,
  Row,
  Tag,
  TagList,
  Text,
} from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { describeDeadline, isClosingSoon } from './deadlineLabels';
import { VerificationTag } from './VerificationTag';

export const ProgrammeCard = memo(function ProgrammeCard({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: programmeId, organisation, award } = programme;
  const isUrgent = isClosingSoon(programme);
  return (
    <Card
      gap={10}
      onPress={() =>
        navigation.navigate(PROGRAMME_ROUTES.detail, { programmeId })
      }
    >
      <Row gap={12}>
        <CompanyLogo name={organisation.name} url={organisation.logoUrl} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {programme.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {organisation.name}
          </Text>
        </Column>
      </Row>
      <TagList>
        <Tag label={t(`programmes.kinds.${programme.kind}`)} />
        <VerificationTag programme={programme} />
        {programme.applicationStatus ? (
          <Tag tone="primary" label={t('jobs.applied')} />
        ) : null}
      </TagList>
      <Row>
        <Column flex={1}>
          <Text variant={award ? 'bodyStrong' : 'secondary'} numberOfLines={2}>
            {award || t('programmes.awardNotListed')}
          </Text>
        </Column>
        <Text
          variant={isUrgent ? 'secondaryStrong' : 'secondary'}
          color={isUrgent ? 'error' : 'textSecondary'}
        >
          {describeDeadline(programme)}
        </Text>
      </Row>
    </Card>
  );
});
