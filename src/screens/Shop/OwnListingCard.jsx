import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserId } from '../../api/context';
import { Card, Column, Row, Tag, TagList, Text } from '../../components';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { ListingThumbnail } from './ListingImage';
import { formatListingPrice } from './listingLabels';
import { ListingStatusTag } from './ListingStatusTag';
import { useOwnListingActions } from './useOwnListingActions';

export function OwnListingCard({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const actions = useOwnListingActions(listing);
  return (
    <View>
      <Card
        padding={12}
        onPress={() =>
          navigation.navigate(SHOP_ROUTES.detail, { listingId: listing.id })
        }
      >
        <Row gap={12} align="flex-start">
          <ListingThumbnail listing={listing} size={76} />
          <Column flex={1} gap={4}>
            <Text numberOfLines={2} style={styles.title}>
              {listing.title}
            </Text>
            <Text variant="heading">{formatListingPrice(t, listing)}</Text>
            <TagList>
              <ListingStatusTag listing={listing} />
              <Tag label={t(`shop.kinds.${listing.kind}`)} />
            </TagList>
          </Column>
        </Row>
      </Card>
      <ContentMenu
        targetType="listing"
        targetId={listing.id}
        author={{ id: userId }}
        title={listing.title}
        actions={actions}
        color="textSecondary"
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: 28 },
  menuButton: { position: 'absolute', top: 2, right: 0 },
});
