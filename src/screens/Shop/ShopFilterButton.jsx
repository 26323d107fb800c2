import { LISTING_SORTS } from '@dandali/common/listings.js';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  CountryChip,
  IconButton,
  ListGroup,
  Sheet,
  Text,
  useSheet,
} from '../../components';
import { RadioRow } from '../../components/controls/RadioRow';

const [DEFAULT_SORT] = LISTING_SORTS;
const SORT_ICONS = {
  newest: 'clock-outline',
  price_asc: 'trending-up',
  price_desc: 'trending-down',
};

/** Opens the sort order and country filter. `onChange` receives the changed filter; a default is undefined. */
export function ShopFilterButton({ filters: { sort, country }, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const activeCount = [sort, country].filter(Boolean).length;
  return (
    <>
      <IconButton
        isOutlined
        icon="tune-variant"
        label={t('shop.filters.title')}
        color={activeCount > 0 ? 'primary' : 'textSecondary'}
        badgeCount={activeCount}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={t('shop.filters.title')}
        footer={
          <Button label={t('shop.filters.showItems')} onPress={sheet.close} />
        }
      >
        <ListGroup>
          {LISTING_SORTS.map(value => (
            <RadioRow
              key={value}
              icon={SORT_ICONS[value]}
              title={t(`shop.sorts.${value}`)}
              isSelected={value === (sort ?? DEFAULT_SORT)}
              onPress={() =>
                onChange({ sort: value === DEFAULT_SORT ? undefined : value })
              }
            />
          ))}
        </ListGroup>
        <Column align="flex-start">
          <Text variant="label">{t('shop.filters.country')}</Text>
          <CountryChip
            value={country}
            onChange={value => onChange({ country: value })}
          />
        </Column>
      </Sheet>
    </>
  );
}
