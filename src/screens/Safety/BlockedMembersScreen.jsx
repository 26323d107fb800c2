import { useTranslation } from 'react-i18next';
import { useBlockedMembers, useUnblockMember } from '../../api/safety';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  MemberRow,
  Notice,
  PagedList,
  RowListSkeleton,
  Screen,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import { getCountryName } from '../../utils/countries';

function BlockedMemberRow({ member }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const unblockMember = useUnblockMember();
  const { id, name } = member;

  async function handleUnblock() {
    const isConfirmed = await requestConfirmation({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.action'),
    });
    if (isConfirmed) {
      unblockMember
        .mutateAsync(id)
        .then(
          () => showToast(t('safety.unblock.done', { name })),
          showErrorToast,
        );
    }
  }

  const button = (
    <Button
      variant="tonal"
      isCompact
      label={t('safety.unblock.action')}
      aria-label={t('safety.unblock.label', { name })}
      requiresNetwork
      isLoading={unblockMember.isPending}
      onPress={handleUnblock}
    />
  );
  // A blocked member's profile is not visible, so the row does not open it.
  return (
    <MemberRow
      member={member}
      subtitle={getCountryName(member.country)}
      onPress={undefined}
      trailing={button}
    />
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  const explanation = (
    <Notice
      icon="shield-account-outline"
      message={t('safety.blockedMembers.explanation')}
    />
  );
  return (
    <Screen
      header={<Header title={t('safety.blockedMembers.title')} />}
      query={query}
    >
      <PagedList
        query={query}
        gap={0}
        header={query.firstPage?.items.length > 0 ? explanation : null}
        skeleton={<RowListSkeleton />}
        renderItem={(member, { isFirst, isLast }) => (
          <GroupedItem isFirst={isFirst} isLast={isLast}>
            <BlockedMemberRow member={member} />
          </GroupedItem>
        )}
        emptyState={
          <EmptyState
            icon="shield-account-outline"
            title={t('safety.blockedMembers.empty.title')}
            message={t('safety.blockedMembers.empty.message')}
          />
        }
      />
    </Screen>
  );
}
