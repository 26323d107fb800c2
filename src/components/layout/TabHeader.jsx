import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../assets/theme';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { CoinAmount } from '../content/Coin';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Row } from './Flex';

/** The header of a tab: its title, the wallet chip and the notification bell. `action` is an optional control before the chip. */
export function TabHeader({ title, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const unreadCount = account?.unreadNotificationCount ?? 0;
  return (
    <Row gap={4} style={styles.header}>
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
      {account ? (
        <Touchable
          aria-label={t('wallet.chipLabel', { count: account.coinBalance })}
          onPress={() => navigation.navigate(WALLET_ROUTES.wallet)}
          style={styles.walletChip}
        >
          <CoinAmount coins={account.coinBalance} />
        </Touchable>
      ) : null}
      <IconButton
        icon="bell-outline"
        color="text"
        label={t('notifications.bellLabel', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate(ACCOUNT_ROUTES.notifications)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: PAGE_MARGIN, paddingRight: 8 },
  title: { flex: 1 },
  walletChip: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
