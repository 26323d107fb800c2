import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Tag, TagList, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatElapsedTime } from '../../utils/dates';
import { BadgeTags } from '../Assessments/BadgeTags';
import { ApplicationStatusTag } from './ApplicationStatusTag';
import { MemberHeading } from './MemberHeading';

/** While `isSelecting`, the card is a checkbox. Other props go to Card. */
export function ApplicantCard({
  application,
  isSelecting,
  isSelected,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { applicant, badges, documentCount } = application;
  return (
    <Card
      gap={10}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      style={isSelected && { borderColor: colors.primary }}
      {...props}
    >
      <MemberHeading member={applicant}>
        {isSelecting ? (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'primary' : 'outline'}
          />
        ) : null}
      </MemberHeading>
      {badges.length > 0 ? (
        <TagList>
          <BadgeTags badges={badges} />
        </TagList>
      ) : null}
      <Text numberOfLines={2}>{application.excerpt}</Text>
      <Row>
        <Row flex={1} gap={6} canWrap>
          <ApplicationStatusTag status={application.status} />
          {documentCount > 0 ? (
            <Tag
              icon="paperclip"
              label={t('applicants.documentCount', { count: documentCount })}
            />
          ) : null}
          {application.hasPrivateNote ? (
            <Tag icon="note-text-outline" label={t('applicants.note.tag')} />
          ) : null}
        </Row>
        <Text variant="secondary">
          {formatElapsedTime(application.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}
