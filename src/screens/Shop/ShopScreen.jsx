import { SHOP_KINDS } from '@dandali/common/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListings } from '../../api/listings';
import { CONTROL_HEIGHT, PAGE_MARGIN, RADIUS } from '../../assets/theme';
import {
  Button,
  ChipTabs,
  Column,
  EmptyState,
  ListGroup,
  NoResults,
  Row,
  Screen,
  SearchField,
  Section,
  SegmentedControl,
  TabHeader,
  Text,
  useSearchText,
} from '../../components';
import { SeeAllButton } from '../../components/controls/SeeAllButton';
import { useTheme } from '../../providers/ThemeProvider';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { BusinessRow } from '../Businesses/BusinessRow';
import { CartButton } from './CartButton';
import { GRID_PADDING, ListingGrid } from './ListingGrid';
import { KIND_ICONS, listCategoryOptions } from './listingLabels';
import { ShopFilterButton } from './ShopFilterButton';

function MatchingBusinesses({ businesses, searchQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllButton = (
    <SeeAllButton
      sectionTitle={t('shop.matchingBusinesses')}
      onPress={() =>
        navigation.navigate(BUSINESS_ROUTES.directory, { q: searchQuery })
      }
    />
  );
  return (
    <Section title={t('shop.matchingBusinesses')} action={seeAllButton}>
      <ListGroup>
        {businesses.map(business => (
          <BusinessRow key={business.id} business={business} />
        ))}
      </ListGroup>
      {/* Heads the grid of listings, which follows this list header. */}
      <Section title={t('shop.matchingItems')} />
    </Section>
  );
}

function SellButton({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="tag-plus-outline"
      label={t('shop.sell')}
      onPress={() => navigation.navigate(SHOP_ROUTES.myListings)}
      style={style}
    />
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [kind, setKind] = useState('product');
  const [filters, setFilters] = useState({});
  const { text, setText, searchQuery } = useSearchText();
  const query = useListings({ ...filters, kind, q: searchQuery });
  const businesses = query.firstPage?.businesses ?? [];
  const isBrowsing = !text && query.firstPage?.items.length > 0;

  function updateFilters(changes) {
    setFilters({ ...filters, ...changes });
  }

  function handleClear() {
    setText('');
    setFilters({});
  }

  function renderEmptyState() {
    if (businesses.length > 0) {
      return (
        <Text color="textSecondary" isCentered>
          {t('shop.onlyBusinessesMatch')}
        </Text>
      );
    }
    if (searchQuery || filters.category || filters.country) {
      return <NoResults onClear={handleClear} />;
    }
    return (
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={t(`shop.empty.${kind}.title`)}
        message={t(`shop.empty.${kind}.message`)}
        action={<SellButton />}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('tabs.shop')} />} query={query}>
      <Column gap={10} style={styles.toolbar}>
        <Row>
          <SearchField
            flex={1}
            placeholder={t('shop.searchPlaceholder')}
            value={text}
            onChangeText={setText}
          />
          <CartButton isOutlined color="textSecondary" />
        </Row>
        <Row>
          <Column flex={1}>
            <SegmentedControl
              options={SHOP_KINDS.map(value => ({
                value,
                label: t(`shop.kinds.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
          </Column>
          <ShopFilterButton filters={filters} onChange={updateFilters} />
        </Row>
      </Column>
      <ChipTabs
        options={[
          { value: undefined, label: t('common.all') },
          ...listCategoryOptions(t),
        ]}
        value={filters.category}
        onChange={category => updateFilters({ category })}
      />
      <ListingGrid
        query={query}
        header={
          businesses.length > 0 ? (
            <MatchingBusinesses
              businesses={businesses}
              searchQuery={searchQuery}
            />
          ) : null
        }
        emptyState={renderEmptyState()}
        contentContainerStyle={styles.grid}
      />
      {isBrowsing ? (
        <SellButton
          style={[
            styles.floatingButton,
            { boxShadow: `0 4px 12px ${colors.shadow}` },
          ]}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: 4, paddingBottom: 5, paddingHorizontal: PAGE_MARGIN },
  grid: {
    paddingTop: 4,
    // Keeps the last row clear of the Sell button.
    paddingBottom: CONTROL_HEIGHT + PAGE_MARGIN,
    paddingHorizontal: GRID_PADDING,
  },

  floatingButton: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    borderRadius: RADIUS.hero,
  },
});
