import { useTranslation } from 'react-i18next';
import { useAttendees } from '../../../api/content';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  MemberRow,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../../components';

export function AttendeesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAttendees(route.params.contentId);
  return (
    <Screen
      header={
        <Header
          title={t('events.attendees.title')}
          subtitle={t('events.attendees.privacy')}
        />
      }
      query={query}
    >
      <PagedList
        query={query}
        gap={0}
        skeleton={<RowListSkeleton />}
        renderItem={(member, { isFirst, isLast }) => (
          <GroupedItem isFirst={isFirst} isLast={isLast}>
            <MemberRow member={member} />
          </GroupedItem>
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title={t('events.attendees.emptyTitle')}
            message={t('events.attendees.emptyMessage')}
            action={
              <Button
                variant="tonal"
                label={t('events.attendees.back')}
                onPress={() => navigation.goBack()}
              />
            }
          />
        }
      />
    </Screen>
  );
}
