import { useTranslation } from 'react-i18next';
import { useReceivedBackings } from '../../api/pitches';
import {
  Column,
  EmptyState,
  GroupedItem,
  Header,
  MemberRow,
  PagedList,
  RowListSkeleton,
  Screen,
  SkeletonBlock,
  Text,
} from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { formatElapsedTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { FounderGate } from './FounderGate';
import { FundingCard } from './FundingCard';
import { formatShareMessage } from './pitchLabels';
import { BackingStatusTag } from './StatusTags';

function BackerRow({ backing }) {
  const amount = (
    <Column gap={2} align="flex-end">
      <Text variant="bodyStrong">
        {formatMoney(backing.amountMinor, backing.currency)}
      </Text>
      {backing.status === 'refunded' ? (
        <BackingStatusTag status={backing.status} />
      ) : null}
    </Column>
  );
  return (
    <MemberRow
      member={backing.backer}
      subtitle={formatElapsedTime(backing.createdAt)}
      trailing={amount}
      hasChevron={false}
    />
  );
}

function BackerList({ pitchId }) {
  const { t } = useTranslation();
  const query = useReceivedBackings(pitchId);
  const pitch = query.firstPage?.pitch;
  const listHeader = pitch && (
    <>
      <FundingCard pitch={pitch} />
      <Text variant="secondary">{t('pitches.backers.privacy')}</Text>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="account-heart-outline"
      title={t('pitches.backers.emptyTitle')}
      message={t('pitches.backers.emptyMessage')}
      action={
        pitch ? (
          <ShareButton
            variant="primary"
            label={t('pitches.backers.share')}
            link={{ type: 'pitch', id: pitch.id }}
            message={formatShareMessage(t, pitch)}
          />
        ) : null
      }
    />
  );
  return (
    <Screen
      header={
        <Header title={t('pitches.backers.title')} subtitle={pitch?.title} />
      }
      query={query}
    >
      <PagedList
        query={query}
        header={listHeader}
        gap={0}
        renderItem={(backing, position) => (
          <GroupedItem {...position}>
            <BackerRow backing={backing} />
          </GroupedItem>
        )}
        skeleton={
          <RowListSkeleton>
            <SkeletonBlock height={132} />
          </RowListSkeleton>
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}

export function PitchBackersScreen({ route }) {
  return (
    <FounderGate>
      <BackerList pitchId={route.params.pitchId} />
    </FounderGate>
  );
}
