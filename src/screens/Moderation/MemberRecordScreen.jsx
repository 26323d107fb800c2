import { useTranslation } from 'react-i18next';
import { useDecideSuspension, useMemberRecord } from '../../api/moderation';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  Notice,
  Screen,
  Tag,
  TagList,
  useSheet,
} from '../../components';
import { formatLongDate } from '../../utils/dates';
import { ProfileIdentity } from '../Profile/ProfileIdentity';
import { ProfileSkeleton } from '../Profile/ProfileSkeleton';
import { DecisionSheet } from './DecisionSheet';
import { describeRemovalCount } from './moderationLabels';
import { StaffActionList } from './StaffActionList';

function MemberCard({ member }) {
  const { t } = useTranslation();
  return (
    <ProfileIdentity profile={member}>
      <TagList>
        <Tag
          tone={member.removalCount > 0 ? 'warning' : 'success'}
          icon="shield-outline"
          label={describeRemovalCount(t, member.removalCount)}
        />
      </TagList>
      {member.suspendedAt ? (
        <Notice
          tone="error"
          icon="account-lock-outline"
          message={t('moderation.member.suspendedSince', {
            date: formatLongDate(member.suspendedAt),
          })}
        />
      ) : null}
    </ProfileIdentity>
  );
}

function SuspensionSheet({ member, decision, ...props }) {
  const { mutateAsync: sendDecision } = useDecideSuspension(
    member.id,
    decision,
  );
  return (
    <DecisionSheet
      decision={decision}
      subtitle={member.name}
      onSubmit={note => sendDecision({ note })}
      {...props}
    />
  );
}

function SuspensionButton({ member, onSuspend, onReinstate }) {
  const { t } = useTranslation();
  if (member.suspendedAt) {
    return (
      <Button
        label={t('moderation.decisions.reinstate.action')}
        requiresNetwork
        onPress={onReinstate}
      />
    );
  }
  if (member.isStaff) {
    return (
      <Notice tone="neutral" message={t('errors.STAFF_NOT_SUSPENDABLE')} />
    );
  }
  return (
    <Button
      variant="danger"
      label={t('moderation.decisions.suspend.action')}
      requiresNetwork
      onPress={onSuspend}
    />
  );
}

function SuspensionBar({ member }) {
  const suspensionSheet = useSheet();
  const reinstatementSheet = useSheet();
  return (
    <>
      <ActionBar>
        <SuspensionButton
          member={member}
          onSuspend={suspensionSheet.open}
          onReinstate={reinstatementSheet.open}
        />
      </ActionBar>
      <SuspensionSheet
        sheet={suspensionSheet}
        member={member}
        decision="suspend"
        isDestructive
      />
      <SuspensionSheet
        sheet={reinstatementSheet}
        member={member}
        decision="reinstate"
      />
    </>
  );
}

export function MemberRecordScreen({ route }) {
  const { t } = useTranslation();
  const query = useMemberRecord(route.params.userId);
  const member = query.firstPage?.member;
  return (
    <Screen
      header={<Header title={t('moderation.member.title')} />}
      query={query}
      footer={member ? <SuspensionBar key={member.id} member={member} /> : null}
    >
      <StaffActionList
        query={query}
        header={member ? <MemberCard member={member} /> : null}
        skeleton={<ProfileSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t('moderation.empty.record.title')}
            message={t('moderation.empty.record.message')}
          />
        }
      />
    </Screen>
  );
}
