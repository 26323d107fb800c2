import { useNavigation } from '@react-navigation/native';
import { getCountryName } from '../../utils/countries';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

/** "Product designer · Nigeria" */
export function describeMember(member) {
  return joinDetails(member.headline, getCountryName(member.country));
}

/** A row that opens the profile of `member`, an author summary from the API. */
export function MemberRow({ member, avatarSize, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <Avatar name={member.name} url={member.avatarUrl} size={avatarSize} />
      }
      title={member.name}
      subtitle={describeMember(member)}
      onPress={
        member.isDeleted
          ? undefined
          : () =>
              navigation.navigate(ACCOUNT_ROUTES.profile, { userId: member.id })
      }
      {...props}
    />
  );
}
