import {
  isShopKind,
  LISTING_DESCRIPTION_LENGTH,
  LISTING_TITLE_LENGTH,
  MAX_LISTING_IMAGE_COUNT,
  PRICE_UNITS_BY_KIND,
} from '@dandali/common/listings.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  Column,
  CountryField,
  FieldFrame,
  FormSection,
  Icon,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import { CurrencyField } from '../../components/money/CurrencyField';
import { DecimalField } from '../../components/money/DecimalField';
import { MoneyField } from '../../components/money/MoneyField';
import { KIND_ICONS, listCategoryOptions } from './listingLabels';
import { PhotoListField } from './PhotoListField';

function PriceFields({ kind }) {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const hasNoPrice = useWatch({ name: 'hasNoPrice' });
  const unitOptions = PRICE_UNITS_BY_KIND[kind].map(value => ({
    value,
    label: t(`selling.priceUnits.${value}`),
  }));

  function handleNoPriceChange(isChecked) {
    setValue('priceMinor', isChecked ? 0 : null);
    clearErrors('priceMinor');
  }

  return (
    <>
      {kind === 'product' ? null : (
        <SwitchField
          name="hasNoPrice"
          label={
            kind === 'declutter'
              ? t('selling.fields.isFree')
              : t('shop.priceOnRequest')
          }
          onChange={handleNoPriceChange}
        />
      )}
      {hasNoPrice ? null : (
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
  const { field, fieldState } = useController({ name: 'offersPickup' });
  const offersDelivery = useWatch({ name: 'offersDelivery' });

  function handleDeliveryChange(isChecked) {
    setValue('deliveryFeeMinor', isChecked ? null : 0);
    clearErrors(['deliveryFeeMinor', 'offersPickup']);
  }

  return (
    <FormSection
      icon="package-variant-closed"
      title={t('selling.fields.fulfilment')}
    >
      <FieldFrame ref={field.ref} error={fieldState.error}>
        <Column gap={16}>
          <SwitchField
            name="offersPickup"
            label={t('shop.fulfilment.pickup')}
            hint={t('selling.fields.pickupHint')}
          />
          <SwitchField
            name="offersDelivery"
            label={t('shop.fulfilment.delivery')}
            hint={t('selling.fields.deliveryHint')}
            onChange={handleDeliveryChange}
          />
        </Column>
      </FieldFrame>
      {offersDelivery ? (
        <MoneyField
          name="deliveryFeeMinor"
          label={t('selling.fields.deliveryFee')}
          hint={t('selling.fields.deliveryFeeHint')}
        />
      ) : null}
    </FormSection>
  );
}

/** The fields of the Listings Editor that apply to `kind`. */
export function ListingFields({ kind }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <PhotoListField name="images" maxCount={MAX_LISTING_IMAGE_COUNT} />
      </Card>
      <FormSection
        icon={KIND_ICONS[kind]}
        title={t('selling.sections.details')}
      >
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
      </FormSection>
      <FormSection
        icon="cash-multiple"
        title={t('selling.sections.price')}
        description={t('selling.sections.priceDescription')}
      >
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
      </FormSection>
      {isShopKind(kind) ? <FulfilmentFields /> : null}
      <FormSection
        icon="map-marker-outline"
        title={t('selling.sections.location')}
      >
        <TextField
          name="city"
          label={t('shop.city')}
          isOptional
          autoCapitalize="words"
        />
        <CountryField />
      </FormSection>
    </>
  );
}
