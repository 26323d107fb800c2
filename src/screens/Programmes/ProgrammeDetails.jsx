import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  CompanyLogo,
  Icon,
  ListGroup,
  ListRow,
  MemberRow,
  Notice,
  Row,
  Section,
  Tag,
  TagList,
  Text,
  TextCard,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { formatClosingTime } from '../../utils/deadlines';
import { joinDetails } from '../../utils/format';
import { describeDeadline, isClosingSoon } from './deadlineLabels';
import { UnverifiedWarning } from './UnverifiedWarning';
import { VerificationTag } from './VerificationTag';

function ProgrammeHeading({ programme }) {
  const { t } = useTranslation();
  const { organisation, applicantCount } = programme;
  return (
    <Column gap={10} align="center">
      <CompanyLogo
        name={organisation.name}
        url={organisation.logoUrl}
        size={72}
      />
      <Column gap={4}>
        <Text variant="title" role="heading" isCentered>
          {programme.title}
        </Text>
        <Text color="textSecondary" isCentered>
          {joinDetails(
            organisation.name,
            t('jobs.applicantCount', { count: applicantCount }),
          )}
        </Text>
      </Column>
      <TagList>
        <Tag label={t(`programmes.kinds.${programme.kind}`)} />
        <VerificationTag programme={programme} />
      </TagList>
    </Column>
  );
}

function Requirement({ icon, text }) {
  return (
    <Row gap={10}>
      <Icon name={icon} size={20} color="primary" />
      <Text>{text}</Text>
    </Row>
  );
}

/** `guidance` goes below the heading. */
export function ProgrammeDetails({
  programme,
  guidance = <UnverifiedWarning programme={programme} />,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ModerationNotice moderationStatus={programme.moderationStatus} />
      <ProgrammeHeading programme={programme} />
      {guidance}
      <ListGroup>
        <ListRow
          icon="gift-outline"
          tone="success"
          title={programme.award || t('jobs.notListed')}
          subtitle={t('programmes.award')}
        />
        <ListRow
          icon="calendar-clock-outline"
          tone={isClosingSoon(programme) ? 'error' : 'primary'}
          title={describeDeadline(programme)}
          subtitle={t('programmes.deadline.localTime', {
            closingTime: formatClosingTime(programme.deadline),
          })}
        />
      </ListGroup>
      <TextCard
        selectable
        title={t('programmes.eligibility')}
        text={programme.eligibility}
      />
      {programme.description ? (
        <TextCard
          selectable
          title={t('programmes.about')}
          text={programme.description}
        />
      ) : null}
      <Card gap={8}>
        <Text variant="heading" role="heading">
          {t('programmes.requirements')}
        </Text>
        <Requirement
          icon="text-box-edit-outline"
          text={t('programmes.statementRequirement')}
        />
        {programme.requiredDocuments.map(name => (
          <Requirement
            key={name}
            icon="file-document-outline"
            text={t('programmes.documentRequirement', { name })}
          />
        ))}
      </Card>
      <Section title={t('jobs.postedBy')}>
        <ListGroup>
          <MemberRow member={programme.provider} />
        </ListGroup>
      </Section>
      {programme.verified ? (
        <Notice
          tone="neutral"
          icon="shield-check-outline"
          message={t('programmes.safetyNotice')}
        />
      ) : null}
    </>
  );
}
