import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useOpenCases,
  useSuspendedMembers,
  useVerificationQueue,
} from '../../api/moderation';
import {
  Card,
  EmptyState,
  GroupedItem,
  Header,
  IconButton,
  MemberRow,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { formatLongDate } from '../../utils/dates';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { ProgrammeSummary } from '../Programmes/ProgrammeSummary';
import { VerificationTag } from '../Programmes/VerificationTag';
import { CaseCard } from './CaseCard';
import { QueueTabs } from './QueueTabs';

function EmptyQueue({ tab, icon }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="success"
      title={t(`moderation.empty.${tab}.title`)}
      message={t(`moderation.empty.${tab}.message`)}
    />
  );
}

function CaseList({ query }) {
  return (
    <PagedList
      query={query}
      renderItem={reportCase => <CaseCard reportCase={reportCase} />}
      emptyState={<EmptyQueue tab="reports" icon="shield-check-outline" />}
    />
  );
}

function ProgrammeList() {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useVerificationQueue()}
      renderItem={programme => (
        <Card
          onPress={() =>
            navigation.navigate(MODERATION_ROUTES.programmeVerification, {
              programmeId: programme.id,
            })
          }
        >
          <ProgrammeSummary programme={programme}>
            <VerificationTag programme={programme} />
          </ProgrammeSummary>
        </Card>
      )}
      emptyState={<EmptyQueue tab="programmes" icon="check-decagram-outline" />}
    />
  );
}

function SuspendedMemberList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useSuspendedMembers()}
      gap={0}
      skeleton={<RowListSkeleton />}
      renderItem={(member, position) => (
        <GroupedItem {...position}>
          <MemberRow
            member={member}
            subtitle={t('moderation.member.suspendedSince', {
              date: formatLongDate(member.suspendedAt),
            })}
            onPress={() =>
              navigation.navigate(MODERATION_ROUTES.memberRecord, {
                userId: member.id,
              })
            }
          />
        </GroupedItem>
      )}
      emptyState={<EmptyQueue tab="suspended" icon="account-check-outline" />}
    />
  );
}

export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('reports');
  const caseQuery = useOpenCases();
  const counts = caseQuery.firstPage?.counts;
  const options = [
    {
      value: 'reports',
      icon: 'flag-outline',
      label: t('moderation.tabs.reports'),
      count: counts?.reportCount,
    },
    {
      value: 'programmes',
      icon: 'school-outline',
      label: t('moderation.tabs.programmes'),
      count: counts?.programmeCount,
    },
    {
      value: 'suspended',
      icon: 'account-lock-outline',
      label: t('moderation.tabs.suspended'),
    },
  ];
  const logButton = (
    <IconButton
      icon="history"
      label={t('moderation.log.title')}
      onPress={() => navigation.navigate(MODERATION_ROUTES.actionLog)}
    />
  );
  return (
    <Screen
      header={<Header title={t('moderation.title')} actions={logButton} />}
      query={caseQuery}
    >
      <QueueTabs options={options} value={tab} onChange={setTab} />
      {tab === 'reports' ? <CaseList query={caseQuery} /> : null}
      {tab === 'programmes' ? <ProgrammeList /> : null}
      {tab === 'suspended' ? <SuspendedMemberList /> : null}
    </Screen>
  );
}
