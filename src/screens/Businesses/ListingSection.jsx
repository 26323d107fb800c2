import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../assets/theme';
import { Button, ListGroup, ListRow, Section } from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { ListingCard } from '../Shop/ListingCard';
import { ListingThumbnail } from '../Shop/ListingImage';
import { formatListingPrice } from '../Shop/listingLabels';

function ListingRows({ listings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {listings.map(listing => (
        <ListRow
          key={listing.id}
          leading={<ListingThumbnail listing={listing} size={56} />}
          title={listing.title}
          subtitle={formatListingPrice(t, listing)}
          onPress={() =>
            navigation.push(SHOP_ROUTES.detail, { listingId: listing.id })
          }
        />
      ))}
    </ListGroup>
  );
}

function ListingCards({ listings }) {
  return (
    <View style={styles.grid}>
      {listings.map(listing => (
        <View key={listing.id} style={styles.cell}>
          <ListingCard listing={listing} style={styles.card} />
        </View>
      ))}
    </View>
  );
}

/** The newest listings of one kind, with a button that opens all of them. */
export function ListingSection({ business, section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, listings, hasMore } = section;
  const hasGrid = kind === 'product' && listings.length > 1;
  return (
    <Section title={t(`businesses.profile.sections.${kind}`)}>
      {hasGrid ? (
        <ListingCards listings={listings} />
      ) : (
        <ListingRows listings={listings} />
      )}
      {hasMore ? (
        <Button
          variant="tonal"
          label={t(`businesses.profile.seeAll.${kind}`)}
          onPress={() =>
            navigation.navigate(BUSINESS_ROUTES.listings, {
              businessId: business.id,
              businessName: business.name,
              kind,
            })
          }
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { width: '50%', padding: CARD_GAP / 2 },
  card: { flexGrow: 1 },
});
