import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

/** Offers the seller role with text for a member who sells an item and may have no business. */
export function SellingGate(props) {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="seller"
      icon="tag-plus-outline"
      title={t('selling.intro.title')}
      message={t('selling.intro.message')}
      actionLabel={t('selling.intro.action')}
      {...props}
    />
  );
}
