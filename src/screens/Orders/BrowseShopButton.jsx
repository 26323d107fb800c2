import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { openTab } from '../../utils/navigation';
import { TAB_ROUTES } from '../../utils/routes/tabs';

export function BrowseShopButton() {
  const { t } = useTranslation();
  return (
    <Button label={t('shop.browse')} onPress={() => openTab(TAB_ROUTES.shop)} />
  );
}
