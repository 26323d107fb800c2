import { useTranslation } from 'react-i18next';
import { Tag, TagList } from '../../components';

/** The reasons for staff to look closer at `withdrawal`. */
export function WithdrawalFlags({ withdrawal }) {
  const { t } = useTranslation();
  const flags = [
    withdrawal.member.isDeleted && {
      icon: 'account-off-outline',
      label: t('finance.flags.deleted'),
    },
    withdrawal.isMemberSuspended && {
      icon: 'account-lock-outline',
      label: t('finance.flags.suspended'),
    },
    withdrawal.recentCardCoins > 0 && {
      icon: 'credit-card-clock-outline',
      label: t('finance.flags.recentCard'),
    },
    withdrawal.hasSharedDevice && {
      icon: 'cellphone-link',
      label: t('finance.flags.sharedDevice'),
    },
    withdrawal.hasSharedAccount && {
      icon: 'bank-transfer',
      label: t('finance.flags.sharedAccount'),
    },
  ].filter(Boolean);
  return (
    <TagList>
      {flags.length === 0 ? (
        <Tag tone="success" icon="check" label={t('finance.flags.none')} />
      ) : (
        flags.map(flag => <Tag key={flag.icon} tone="warning" {...flag} />)
      )}
    </TagList>
  );
}
