import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../assets/theme';
import {
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
  Text,
  Touchable,
  useCopyText,
} from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { useTheme } from '../../providers/ThemeProvider';

export function ReferralCard({ referralCode, rewardCoins }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();

  function handleCopy() {
    copyText(referralCode, t('wallet.referral.copied'));
  }

  return (
    <Card>
      <Row gap={12}>
        <IconCircle name="gift-outline" tone="warning" />
        <Column flex={1}>
          <Text variant="label">
            {t('wallet.referral.title', { count: rewardCoins })}
          </Text>
          <Text variant="secondary">{t('wallet.referral.subtitle')}</Text>
        </Column>
      </Row>
      <Row>
        <Touchable
          aria-label={t('wallet.referral.copy', { referralCode })}
          onPress={handleCopy}
          style={[styles.codeBox, { borderColor: colors.primary }]}
        >
          <Text variant="bodyStrong" style={styles.code}>
            {referralCode}
          </Text>
          <Icon name="content-copy" color="primary" />
        </Touchable>
        <ShareButton
          variant="tonal"
          link={{ type: 'invitation', id: referralCode }}
          message={t('wallet.referral.shareMessage', { referralCode })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  code: { letterSpacing: 1.5 },
});
