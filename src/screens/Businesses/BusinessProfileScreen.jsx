import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBusiness, useOwnBusiness } from '../../api/businesses';
import { useUserId } from '../../api/context';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  RowListSkeleton,
  SkeletonBlock,
} from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { hasContent } from '../../components/states/QueryFallback';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { BusinessDetails } from './BusinessDetails';
import { EnquireButton } from './EnquireButton';
import { BusinessGate } from './BusinessGate';

function BusinessHeaderActions({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, owner } = business;
  return (
    <>
      {business.published ? (
        <ShareButton
          link={{ type: 'business', id }}
          message={t('businesses.profile.shareMessage', { name })}
        />
      ) : null}
      <ContentMenu
        targetType="business"
        targetId={id}
        author={owner}
        title={name}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}

function EditBusinessButton({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={business.published ? 'tonal' : 'primary'}
      icon="pencil-outline"
      label={
        business.published
          ? t('businesses.profile.edit')
          : t('businesses.profile.finishDraft')
      }
      requiresNetwork
      onPress={() => navigation.navigate(BUSINESS_ROUTES.editor)}
    />
  );
}

function BusinessProfile({ query, title }) {
  const isOwn = useUserId() === query.data?.ownerId;
  const actions =
    hasContent(query) && query.data.published ? (
      <BusinessHeaderActions business={query.data} />
    ) : null;
  return (
    <DetailScreen
      query={query}
      header={<Header title={title} actions={actions} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={200} />
        </RowListSkeleton>
      }
      renderContent={business => (
        <BusinessDetails business={business} isOwn={isOwn} />
      )}
      renderFooter={business => (
        <ActionBar>
          {isOwn ? (
            <EditBusinessButton business={business} />
          ) : (
            <EnquireButton business={business} />
          )}
        </ActionBar>
      )}
    />
  );
}

export function BusinessProfileScreen({ route }) {
  const query = useBusiness(route.params.businessId);
  return <BusinessProfile query={query} />;
}

function OwnBusinessProfile() {
  const { t } = useTranslation();
  const query = useOwnBusiness();
  return <BusinessProfile query={query} title={t('businesses.myBusiness')} />;
}

export function MyBusinessScreen() {
  return (
    <BusinessGate>
      <OwnBusinessProfile />
    </BusinessGate>
  );
}
