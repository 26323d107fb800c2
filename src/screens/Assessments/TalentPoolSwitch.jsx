import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateProfile } from '../../api/account';
import { ListGroup, showErrorToast, SwitchRow } from '../../components';

export function TalentPoolSwitch() {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const updateProfile = useUpdateProfile();
  if (!account) {
    return null;
  }
  const { talentVisible } = updateProfile.isPending
    ? updateProfile.variables
    : account;
  return (
    <ListGroup>
      <SwitchRow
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
    </ListGroup>
  );
}
