import {
  isShopKind,
  LISTING_DESCRIPTION_LENGTH,
  LISTING_TITLE_LENGTH,
  MAX_LISTING_IMAGE_COUNT,
  PRICE_UNITS_BY_KIND,
} from '@dandali/common/listings.js';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  CountryField,
  FieldFrame,
  Icon,
  ListGroup,
  SelectField,
  SwitchRow,
  TextField,
} from '../../components';
import { CurrencyField } from '../../components/money/CurrencyField';
import { DecimalField } from '../../components/money/DecimalField';
import { MoneyField } from '../../components/money/MoneyField';
import { FULFILMENT_ICONS, listCategoryOptions } from './listingLabels';
import { PhotoListField } from './PhotoListField';

function PriceFields({ kind }) {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const { field: noPriceField } = useController({ name: 'hasNoPrice' });
  const unitOptions = PRICE_UNITS_BY_KIND[kind].map(value => ({
    value,
    label: t(`selling.priceUnits.${value}`),
  }));

  function handleNoPriceChange(hasNoPrice) {
    noPriceField.onChange(hasNoPrice);
    setValue('priceMinor', hasNoPrice ? 0 : null);
    clearErrors('priceMinor');
  }

  return (
    <>
      {kind === 'product' ? null : (
        <ListGroup>
          <SwitchRow
            title={
              kind === 'declutter'
                ? t('selling.fields.isFree')
                : t('shop.priceOnRequest')
            }
            value={noPriceField.value}
            onChange={handleNoPriceChange}
          />
        </ListGroup>
      )}
      {noPriceField.value ? null : (
        <>
          <MoneyField name="priceMinor" label={t('selling.fields.price')} />
          {unitOptions.length > 1 ? (
            <ChoiceField
              name="priceUnit"
              label={t('selling.fields.priceUnit')}
              options={unitOptions}
            />
          ) : null}
          <CurrencyField allowsAnyCurrency={!isShopKind(kind)} />
        </>
      )}
    </>
  );
}

function FulfilmentFields() {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const { field: deliveryField } = useController({ name: 'offersDelivery' });
  const { field: pickupField, fieldState } = useController({
    name: 'offersPickup',
  });

  function handleDeliveryChange(offersDelivery) {
    deliveryField.onChange(offersDelivery);
    setValue('deliveryFeeMinor', offersDelivery ? null : 0);
    clearErrors(['deliveryFeeMinor', 'offersPickup']);
  }

  return (
    <>
      <FieldFrame
        label={t('selling.fields.fulfilment')}
        error={fieldState.error}
      >
        <ListGroup>
          <SwitchRow
            icon={FULFILMENT_ICONS.pickup}
            title={t('shop.fulfilment.pickup')}
            subtitle={t('selling.fields.pickupHint')}
            value={pickupField.value}
            onChange={pickupField.onChange}
          />
          <SwitchRow
            icon={FULFILMENT_ICONS.delivery}
            title={t('shop.fulfilment.delivery')}
            subtitle={t('selling.fields.deliveryHint')}
            value={deliveryField.value}
            onChange={handleDeliveryChange}
          />
        </ListGroup>
      </FieldFrame>
      {deliveryField.value ? (
        <MoneyField
          name="deliveryFeeMinor"
          label={t('selling.fields.deliveryFee')}
          hint={t('selling.fields.deliveryFeeHint')}
        />
      ) : null}
    </>
  );
}

/** The fields of the Listings Editor that apply to `kind`. */
export function ListingFields({ kind }) {
  const { t } = useTranslation();
  return (
    <>
      <PhotoListField name="images" maxCount={MAX_LISTING_IMAGE_COUNT} />
      <TextField
        name="title"
        label={t('selling.fields.title')}
        placeholder={t(`selling.kinds.${kind}.titlePlaceholder`)}
        length={LISTING_TITLE_LENGTH}
        nextField="description"
      />
      <TextField
        name="description"
        label={t('shop.description')}
        placeholder={t(`selling.kinds.${kind}.descriptionPlaceholder`)}
        length={LISTING_DESCRIPTION_LENGTH}
        multiline
      />
      {isShopKind(kind) ? (
        <SelectField
          name="category"
          label={t('selling.fields.category')}
          placeholder={t('selling.fields.chooseCategory')}
          options={listCategoryOptions(t)}
        />
      ) : null}
      <PriceFields kind={kind} />
      {kind === 'product' ? (
        <DecimalField
          name="stock"
          label={t('selling.fields.stock')}
          exponent={0}
          unit={<Icon name="package-variant-closed" />}
          describeValue={count => t('selling.fields.stockHint', { count })}
        />
      ) : null}
      {isShopKind(kind) ? <FulfilmentFields /> : null}
      <TextField
        name="city"
        label={t('shop.city')}
        isOptional
        autoCapitalize="words"
      />
      <CountryField />
    </>
  );
}
