import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateProfile } from '../../api/account';
import { ListGroup, showErrorToast, SwitchRow } from '../../components';

export function TalentPoolRow({ account, icon }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const { talentVisible } = updateProfile.isPending
    ? updateProfile.variables
    : account;
  return (
    <SwitchRow
      icon={icon}
      title={t('assessments.talentPool.title')}
      subtitle={
        talentVisible
          ? t('assessments.talentPool.visible')
          : t('assessments.talentPool.hidden')
      }
      value={talentVisible}
      requiresNetwork
      isDisabled={updateProfile.isPending}
      onChange={value =>
        updateProfile.mutate(
          { talentVisible: value },
          { onError: showErrorToast },
        )
      }
    />
  );
}

export function TalentPoolSwitch() {
  const { data: account } = useAccount();
  return account ? (
    <ListGroup>
      <TalentPoolRow account={account} />
    </ListGroup>
  ) : null;
}
