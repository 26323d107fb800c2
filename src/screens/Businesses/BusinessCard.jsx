import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, CompanyLogo, Row, Text } from '../../components';
import { RatingLine } from '../../components/content/Rating';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { describeBusiness } from './businessLabels';

/** The content of a business's card in the directory and in the editor's preview. */
export function BusinessSummary({ business }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={12}>
        <CompanyLogo name={business.name} url={business.logoUrl} size={52} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {describeBusiness(t, business)}
          </Text>
          <RatingLine rating={business.rating} />
        </Column>
      </Row>
      {business.excerpt ? (
        <Text numberOfLines={2}>{business.excerpt}</Text>
      ) : null}
    </>
  );
}

export const BusinessCard = memo(function BusinessCard({ business }) {
  const navigation = useNavigation();
  return (
    <Card
      gap={10}
      onPress={() =>
        navigation.navigate(BUSINESS_ROUTES.profile, {
          businessId: business.id,
        })
      }
    >
      <BusinessSummary business={business} />
    </Card>
  );
});
