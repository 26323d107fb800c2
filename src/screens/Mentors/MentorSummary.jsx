import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  describeMember,
  Icon,
  Row,
  Tag,
  TagList,
  Text,
} from '../../components';
import { RatingLine } from '../../components/content/Rating';

export function MentorTags({ mentor, maxTopicCount }) {
  const { t } = useTranslation();
  return (
    <TagList>
      {mentor.beginnerFriendly ? (
        <Tag
          tone="success"
          icon="sprout"
          label={t('mentors.beginnerFriendly')}
        />
      ) : null}
      {mentor.topics.slice(0, maxTopicCount).map(topic => (
        <Tag key={topic} label={topic} />
      ))}
    </TagList>
  );
}

/** The content of a mentor's card in the list and on the booking screen. */
export function MentorSummary({ mentor }) {
  const { t } = useTranslation();
  const { member, rating } = mentor;
  const experience = t('mentors.sessionCount', { count: mentor.sessionCount });
  return (
    <>
      <Row gap={12}>
        <Avatar name={member.name} url={member.avatarUrl} size={60} />
        <Column flex={1}>
          <Text variant="header" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {describeMember(member)}
          </Text>
          {rating ? (
            <RatingLine rating={rating} caption={experience} />
          ) : (
            <Row gap={4}>
              <Icon name="video-outline" size={16} />
              <Text variant="secondary">{experience}</Text>
            </Row>
          )}
        </Column>
      </Row>
      <MentorTags
        mentor={mentor}
        maxTopicCount={mentor.beginnerFriendly ? 2 : 3}
      />
    </>
  );
}
