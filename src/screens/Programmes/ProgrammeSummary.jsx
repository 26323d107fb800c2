import { useTranslation } from 'react-i18next';
import { Column, CompanyLogo, Row, Tag, TagList, Text } from '../../components';
import { describeDeadline, isClosingSoon } from './deadlineLabels';

function DeadlineText({ programme }) {
  const isUrgent = isClosingSoon(programme);
  return (
    <Text
      variant={isUrgent ? 'secondaryStrong' : 'secondary'}
      color={isUrgent ? 'error' : 'textSecondary'}
    >
      {describeDeadline(programme)}
    </Text>
  );
}

/** The content of a programme's card. `children` are further tags. A programme that is not saved yet may have no deadline. */
export function ProgrammeSummary({ programme, children }) {
  const { t } = useTranslation();
  const { organisation, award } = programme;
  return (
    <Column gap={10}>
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
        {children}
      </TagList>
      <Row justify="space-between" rowGap={2} canWrap>
        <Text variant={award ? 'bodyStrong' : 'secondary'}>
          {award || t('programmes.awardNotListed')}
        </Text>
        {programme.deadline ? <DeadlineText programme={programme} /> : null}
      </Row>
    </Column>
  );
}
