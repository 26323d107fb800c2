import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';

/** Warns a seller that their services and property stay private until their business is published. */
export function DraftBusinessNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="storefront-outline"
      message={t('selling.draftBusiness.message')}
      action={
        <Button
          variant="text"
          isCompact
          label={t('selling.draftBusiness.action')}
          onPress={() => navigation.navigate(BUSINESS_ROUTES.editor)}
        />
      }
    />
  );
}
