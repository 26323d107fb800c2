import {
  isShopKind,
  LISTING_KINDS,
  listingSchema,
} from '@dandali/common/listings.js';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  useCreateListing,
  useListing,
  useUpdateListing,
} from '../../api/listings';
import { usePricing } from '../../api/pricing';
import {
  EditorLoader,
  FormScreen,
  Header,
  Icon,
  Notice,
  Screen,
  ScrollContent,
  Section,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { Tile, TileGrid } from '../../components/controls/Tile';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { useDraft } from '../../components/forms/useDraft';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { pickChangedValues } from '../../utils/changes';
import { ListingFields } from './ListingFields';
import { KIND_ICONS } from './listingLabels';
import { SellingGate } from './SellingGate';

const NEW_LISTING_VALUES = {
  images: [],
  title: '',
  description: '',
  hasNoPrice: false,
  priceMinor: null,
  priceUnit: 'fixed',
  stock: 1,
  city: '',
  offersPickup: true,
  offersDelivery: false,
  deliveryFeeMinor: 0,
};

function KindPicker({ onSelect }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('selling.newListing')} />}>
      <ScrollContent>
        <Section title={t('selling.chooseKind')}>
          <TileGrid>
            {LISTING_KINDS.map(kind => (
              <Tile
                key={kind}
                icon={KIND_ICONS[kind]}
                title={t(`selling.kinds.${kind}.choice`)}
                subtitle={t(`selling.kinds.${kind}.explanation`)}
                trailing={<Icon name="chevron-right" />}
                onPress={() => onSelect(kind)}
              />
            ))}
          </TileGrid>
        </Section>
        <Notice icon="wallet-outline" message={t('selling.noCommission')} />
      </ScrollContent>
    </Screen>
  );
}

function NewListingEditor({ kind }) {
  const { t } = useTranslation();
  const { permissions } = useDeviceAdapters();
  const { country } = useAccount().data;
  const { currency, priceCurrency } = usePricing();
  const closeWithToast = useCloseWithToast(t('selling.published'));
  const kindValues = isShopKind(kind)
    ? { category: null, currency: priceCurrency }
    : { currency };
  const apiForm = useApiForm({
    schema: listingSchema,
    defaultValues: { ...NEW_LISTING_VALUES, ...kindValues, kind, country },
    onSubmit: useCreateListing().mutateAsync,
    async onSuccess() {
      closeWithToast();
      await permissions.requestPermission('notifications');
    },
  });
  const form = useDraft(apiForm, `listing:${kind}`);
  return (
    <FormScreen
      form={form}
      title={t(`selling.kinds.${kind}.editorTitle`)}
      submitLabel={t('selling.publish')}
    >
      <DraftNotice form={form} />
      {form.isDraftLoaded ? <ListingFields kind={kind} /> : null}
    </FormScreen>
  );
}

function ExistingListingForm({ listing }) {
  const { t } = useTranslation();
  const updateListing = useUpdateListing();
  const form = useApiForm({
    schema: listingSchema,
    defaultValues: { ...listing, hasNoPrice: listing.priceMinor === 0 },
    onSubmit: values =>
      updateListing.mutateAsync({
        listingId: listing.id,
        // Resending an unchanged `stock` would undo any sale made while the editor was open.
        changes: pickChangedValues(values, listing),
      }),
    onSuccess: useCloseWithToast(t('common.changesSaved')),
  });
  return (
    <FormScreen
      form={form}
      title={t('selling.edit')}
      submitLabel={t('common.save')}
    >
      <ListingFields kind={listing.kind} />
    </FormScreen>
  );
}

function ExistingListingEditor({ listingId }) {
  const { t } = useTranslation();
  const query = useListing(listingId);
  return (
    <EditorLoader
      query={query}
      title={t('selling.edit')}
      renderEditor={listing => <ExistingListingForm listing={listing} />}
    />
  );
}

export function ListingEditorScreen({ navigation, route }) {
  const { listingId, kind } = route.params ?? {};
  if (listingId) {
    return <ExistingListingEditor listingId={listingId} />;
  }
  return (
    <SellingGate>
      {kind ? (
        <NewListingEditor key={kind} kind={kind} />
      ) : (
        <KindPicker
          onSelect={selectedKind =>
            navigation.setParams({ kind: selectedKind })
          }
        />
      )}
    </SellingGate>
  );
}
