import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useIsStaff } from '../../api/moderation';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';

/** Returns the actions that staff get in the menu of another member's item. */
export function useStaffMenuActions({ targetType, targetId, author }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const isOwn = useUserId() === author.id;
  if (!isStaff || isOwn) {
    return [];
  }
  const actions = [
    {
      icon: 'shield-account-outline',
      title: t('moderation.member.title'),
      onPress: () =>
        navigation.navigate(MODERATION_ROUTES.memberRecord, {
          userId: author.id,
        }),
    },
  ];
  if (targetType === 'programme') {
    actions.push({
      icon: 'check-decagram-outline',
      title: t('moderation.verificationTitle'),
      onPress: () =>
        navigation.navigate(MODERATION_ROUTES.programmeVerification, {
          programmeId: targetId,
        }),
    });
  }
  return actions;
}
