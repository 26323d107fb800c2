import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

/** Offers the seller role in the words of someone who has an item to sell, and perhaps no business. */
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
