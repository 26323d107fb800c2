import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CompanyLogo, ListRow } from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { describeBusiness } from './businessLabels';

/** A row that opens the profile of `business`. Other props go to ListRow. */
export function BusinessRow({ business, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<CompanyLogo name={business.name} url={business.logoUrl} />}
      title={business.name}
      subtitle={describeBusiness(t, business)}
      onPress={() =>
        navigation.navigate(BUSINESS_ROUTES.profile, {
          businessId: business.id,
        })
      }
      {...props}
    />
  );
}
