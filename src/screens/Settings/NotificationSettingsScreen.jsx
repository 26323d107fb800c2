import {
  getCategoryChannels,
  NOTIFICATION_CATEGORIES,
} from '@dandali/common/notifications.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import { useUpdateNotificationChannels } from '../../api/notifications';
import { TOUCH_TARGET } from '../../assets/theme';
import {
  Column,
  DetailScreen,
  Header,
  Icon,
  IconCircle,
  ListGroup,
  Notice,
  Row,
  RowListSkeleton,
  showErrorToast,
  Tag,
  Text,
  Touchable,
} from '../../components';
import { PermissionNotice } from '../Notifications/PermissionNotice';

const CATEGORY_ICONS = {
  messages: 'message-outline',
  applications: 'briefcase-outline',
  orders: 'package-variant-closed',
  bookings: 'calendar-check-outline',
  wallet: 'wallet-outline',
  pitches: 'lightbulb-on-outline',
  events: 'calendar-star-outline',
  posts: 'comment-outline',
  reviews: 'star-outline',
  staff: 'shield-account-outline',
  account: 'shield-check-outline',
};

function ChannelCheckbox({ account, category, channel }) {
  const { t } = useTranslation();
  const mutation = useUpdateNotificationChannels(category);
  const channels = mutation.isPending
    ? mutation.variables
    : getCategoryChannels(account.notificationPreferences, category);
  const isEnabled = channels[channel];
  const label = t(`notifications.preferences.${channel}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('notifications.preferences.channelLabel', {
        channel: label,
        category: t(`notifications.preferences.categories.${category}.title`),
      })}
      aria-checked={isEnabled}
      requiresNetwork
      onPress={() =>
        mutation.mutate({ [channel]: !isEnabled }, { onError: showErrorToast })
      }
      style={styles.checkbox}
    >
      <Icon
        name={isEnabled ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isEnabled ? 'primary' : 'textSecondary'}
      />
      <Text variant="chip">{label}</Text>
    </Touchable>
  );
}

function CategoryControls({ account, category }) {
  const { t } = useTranslation();
  const { isMandatory, importantTypes } = NOTIFICATION_CATEGORIES[category];
  if (isMandatory) {
    return (
      <Row style={styles.mandatoryTag}>
        <Tag
          icon="lock-outline"
          label={t('notifications.preferences.mandatory')}
        />
      </Row>
    );
  }
  return (
    <Row gap={0} canWrap>
      <ChannelCheckbox account={account} category={category} channel="alert" />
      {importantTypes.length > 0 ? (
        <ChannelCheckbox
          account={account}
          category={category}
          channel={account.email ? 'email' : 'sms'}
        />
      ) : null}
    </Row>
  );
}

function CategoryList({ account }) {
  const { t } = useTranslation();
  const categories = Object.entries(NOTIFICATION_CATEGORIES)
    .filter(
      ([, { requiredRole }]) =>
        !requiredRole || account.roles.includes(requiredRole),
    )
    .map(([category]) => category);
  return (
    <ListGroup>
      {categories.map(category => (
        <Row key={category} gap={12} align="flex-start" style={styles.category}>
          <IconCircle name={CATEGORY_ICONS[category]} />
          <Column flex={1}>
            <Text variant="label" role="heading">
              {t(`notifications.preferences.categories.${category}.title`)}
            </Text>
            <Text variant="secondary">
              {t(`notifications.preferences.categories.${category}.hint`)}
            </Text>
            <CategoryControls account={account} category={category} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useAccount()}
      header={<Header title={t('notifications.preferences.title')} />}
      skeleton={<RowListSkeleton />}
      renderContent={account => (
        <>
          <PermissionNotice />
          <Text color="textSecondary">
            {t('notifications.preferences.introduction')}
          </Text>
          <CategoryList account={account} />
          <Notice
            tone="neutral"
            message={
              account.email
                ? t('notifications.preferences.emailNote', {
                    email: account.email,
                  })
                : t('notifications.preferences.phoneNote')
            }
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  category: { paddingTop: 12, paddingBottom: 4, paddingHorizontal: 14 },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    marginLeft: -3,
    paddingRight: 22,
  },
  mandatoryTag: { marginTop: 8, marginBottom: 10 },
});
