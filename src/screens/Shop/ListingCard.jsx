import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePricing } from '../../api/pricing';
import { Card, Column, Text } from '../../components';
import { RatingPill } from '../../components/content/Rating';
import { getCountryName } from '../../utils/countries';
import { joinDetails } from '../../utils/format';
import { formatEstimate } from '../../utils/money';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { ListingImage } from './ListingImage';
import {
  formatListingPrice,
  formatLocation,
  getPriceColor,
} from './listingLabels';

/** "Lagos, Nigeria", or "≈ £19.60 · Nigeria" for a price in another currency than the member's. */
function useCaption(listing) {
  const { t } = useTranslation();
  const { priceMinor, currency, country } = listing;
  const estimate = usePricing().estimatePrice({
    amountMinor: priceMinor,
    currency,
  });
  if (!estimate?.amountMinor || estimate.currency === currency) {
    return formatLocation(listing);
  }
  return joinDetails(
    t('shop.shortEstimate', {
      amount: formatEstimate(estimate.amountMinor, estimate.currency),
    }),
    getCountryName(country),
  );
}

export function ListingCard({ listing, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useCaption(listing);

  // A push, so that Back returns from a related listing to the previous one.
  function handlePress() {
    navigation.dispatch(
      StackActions.push(SHOP_ROUTES.detail, { listingId: listing.id }),
    );
  }

  return (
    <Card gap={0} padding={0} onPress={handlePress} style={style}>
      <ListingImage
        listing={listing}
        variant="card"
        iconSize={44}
        style={styles.image}
      />
      <Column gap={1} style={styles.details}>
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text
          variant="heading"
          color={getPriceColor(listing)}
          maxFontSizeMultiplier={1.3}
        >
          {formatListingPrice(t, listing)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
      <RatingPill rating={listing.rating} style={styles.rating} />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 5 / 4 },
  rating: { position: 'absolute', top: 8, left: 8 },
  details: { paddingVertical: 10, paddingHorizontal: 12 },
});
