import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../components';

/** What a purchase is for and whom it is with. Other props go to ListRow. */
export function PurchaseRow({ purchase, ...props }) {
  const { t } = useTranslation();
  const { type, title, counterparty } = purchase;
  return (
    <ListRow
      leading={<Avatar name={counterparty.name} url={counterparty.avatarUrl} />}
      title={title ?? t(`purchase.types.${type}`)}
      subtitle={counterparty.name}
      {...props}
    />
  );
}
