import {
  calculateOrderTotals,
  DIRECTIONS_LENGTH,
} from '@dandali/common/orders.js';
import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CoinIcon,
  CountryField,
  FormSection,
  ListGroup,
  Section,
  SwitchRow,
  TextField,
} from '../../components';
import { RadioRow } from '../../components/controls/RadioRow';
import { CoinField } from '../../components/money/CoinField';
import { joinDetails } from '../../utils/format';
import { formatCost, FULFILMENT_ICONS } from '../Shop/listingLabels';
import { formatPickupLocations } from './orderLabels';

/** Picks one of `options`, the result of `listFulfilmentOptions`. */
export function FulfilmentField({ options, currency }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'fulfilment' });
  const { clearErrors, setValue } = useFormContext();
  const isOffered = options.some(option => option.fulfilment === field.value);
  const defaultFulfilment = options[0].fulfilment;

  // The seller may withdraw the selected method while the form is open.
  useEffect(() => {
    if (!isOffered) {
      setValue('fulfilment', defaultFulfilment);
    }
  }, [isOffered, defaultFulfilment, setValue]);

  function handleSelect(fulfilment) {
    field.onChange(fulfilment);
    clearErrors('address');
  }

  return (
    <Section title={t('checkout.fulfilment')}>
      <ListGroup>
        {options.map(({ fulfilment, items }) => (
          <RadioRow
            key={fulfilment}
            icon={FULFILMENT_ICONS[fulfilment]}
            title={t(`shop.fulfilment.${fulfilment}`)}
            subtitle={joinDetails(
              formatCost(
                t,
                calculateOrderTotals(items, fulfilment).deliveryFeeMinor,
                currency,
              ),
              fulfilment === 'pickup' && formatPickupLocations(items),
            )}
            isSelected={field.value === fulfilment}
            onPress={() => handleSelect(fulfilment)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function AddressFields() {
  const { t } = useTranslation();
  return (
    <FormSection icon="map-marker-outline" title={t('orders.deliveryAddress')}>
      <TextField
        name="address.name"
        label={t('checkout.address.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextField="address.phone"
      />
      <TextField
        name="address.phone"
        label={t('checkout.address.phone')}
        hint={t('checkout.address.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        nextField="address.city"
      />
      <CountryField name="address.country" />
      <TextField
        name="address.city"
        label={t('shop.city')}
        autoCapitalize="words"
        nextField="address.directions"
      />
      <TextField
        name="address.directions"
        label={t('checkout.address.directions')}
        placeholder={t('checkout.address.directionsPlaceholder')}
        length={DIRECTIONS_LENGTH}
        autoComplete="street-address"
        multiline
      />
      <TextField
        name="address.postcode"
        label={t('checkout.address.postcode')}
        isOptional
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
    </FormSection>
  );
}

/** A switch that applies `maxCoins`, and a field to lower the amount. */
export function CoinFields({ coinBalance, maxCoins }) {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const [isEnabled, setIsEnabled] = useState(false);

  // Switching to pickup lowers the total, and with it the limit.
  useEffect(() => {
    if (getValues('coins') > maxCoins) {
      setValue('coins', maxCoins);
    }
  }, [maxCoins, getValues, setValue]);

  function handleToggle(value) {
    setIsEnabled(value);
    setValue('coins', value ? maxCoins : null);
    clearErrors('coins');
  }

  if (maxCoins === 0 && !isEnabled) {
    return null;
  }
  return (
    <ListGroup>
      <SwitchRow
        leading={<CoinIcon size={40} />}
        title={t('checkout.coins.toggle')}
        subtitle={t('checkout.coins.balance', { count: coinBalance })}
        value={isEnabled}
        onChange={handleToggle}
      />
      {isEnabled ? (
        <View style={styles.coinField}>
          <CoinField
            name="coins"
            label={t('checkout.coins.label')}
            hint={t('checkout.coins.limit', { max: maxCoins })}
          />
        </View>
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ coinField: { padding: 14 } });
