import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinesses } from '../../api/businesses';
import {
  Button,
  ChipBar,
  CountryChip,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  SelectChip,
  useSearchText,
} from '../../components';
import { Shortcut } from '../../components/controls/Shortcut';
import { Toolbar } from '../../components/layout/Toolbar';
import { AuthoredCardListSkeleton } from '../../components/states/Skeleton';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { BusinessCard } from './BusinessCard';
import { listCategoryOptions } from './businessLabels';

export function BusinessDirectoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { text, setText, searchQuery } = useSearchText(route.params?.q);
  const [category, setCategory] = useState(undefined);
  const [country, setCountry] = useState(undefined);
  const query = useBusinesses({ q: searchQuery, category, country });

  function handleClear() {
    setText('');
    setCategory(undefined);
    setCountry(undefined);
  }

  function openOwnBusiness() {
    navigation.navigate(BUSINESS_ROUTES.myBusiness);
  }

  const emptyState =
    searchQuery || category || country ? (
      <NoResults onClear={handleClear} />
    ) : (
      <EmptyState
        icon="storefront-outline"
        title={t('businesses.empty.title')}
        message={t('businesses.empty.message')}
        action={
          <Button
            label={t('businesses.empty.action')}
            onPress={openOwnBusiness}
          />
        }
      />
    );
  return (
    <Screen header={<Header title={t('businesses.title')} />} query={query}>
      <Toolbar>
        <SearchField
          placeholder={t('businesses.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
        <Row canWrap>
          <Shortcut
            icon="storefront-outline"
            label={t('businesses.myBusiness')}
            onPress={openOwnBusiness}
          />
          <Shortcut
            icon="message-text-outline"
            label={t('enquiries.sentTitle')}
            onPress={() => navigation.navigate(BUSINESS_ROUTES.sentEnquiries)}
          />
        </Row>
      </Toolbar>
      <ChipBar>
        <SelectChip
          label={t('businesses.category')}
          anyLabel={t('businesses.anyCategory')}
          options={listCategoryOptions(t)}
          value={category}
          onChange={setCategory}
        />
        <CountryChip value={country} onChange={setCountry} />
      </ChipBar>
      <PagedList
        query={query}
        skeleton={<AuthoredCardListSkeleton />}
        renderItem={business => <BusinessCard business={business} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
