import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Tag, TagList } from '../../components';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { MemberHeading } from '../Applicants/MemberHeading';
import { BadgeTags } from '../Assessments/BadgeTags';

const VISIBLE_SKILL_COUNT = 3;

export const TalentCard = memo(function TalentCard({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badges, skills } = member;
  const hiddenSkillCount = skills.length - VISIBLE_SKILL_COUNT;
  return (
    <Card
      gap={10}
      onPress={() =>
        navigation.navigate(ACCOUNT_ROUTES.profile, { userId: member.id })
      }
    >
      <MemberHeading member={member}>
        <Icon name="chevron-right" />
      </MemberHeading>
      {badges.length > 0 ? (
        <TagList>
          <BadgeTags badges={badges} />
        </TagList>
      ) : null}
      {skills.length > 0 ? (
        <TagList>
          {skills.slice(0, VISIBLE_SKILL_COUNT).map(skill => (
            <Tag key={skill} label={skill} />
          ))}
          {hiddenSkillCount > 0 ? (
            <Tag
              label={t('talent.moreSkills', { skillCount: hiddenSkillCount })}
            />
          ) : null}
        </TagList>
      ) : null}
    </Card>
  );
});
