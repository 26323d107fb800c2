import { Avatar, Column, describeMember, Row, Text } from '../../components';

/** The first row of a card about `member`. `children` follow the name. */
export function MemberHeading({ member, children }) {
  return (
    <Row gap={12}>
      <Avatar name={member.name} url={member.avatarUrl} size={46} />
      <Column flex={1}>
        <Text variant="heading" numberOfLines={2}>
          {member.name}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {describeMember(member)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
