import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteListing, useUpdateListing } from '../../api/listings';
import { showErrorToast, showToast, useConfirm } from '../../components';
import { SHOP_ROUTES } from '../../utils/routes/shop';

/** Returns the ActionSheet actions of the seller of `listing`. */
export function useOwnListingActions(listing, { onDeleted } = {}) {
  const { t } = useTranslation();
  const updateListing = useUpdateListing();
  const deleteListing = useDeleteListing();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { id: listingId, kind, status } = listing;

  function buildUpdateAction(icon, title, changes) {
    return {
      icon,
      title,
      onPress: () =>
        updateListing
          .mutateAsync({ listingId, changes })
          .then(() => showToast(t('common.changesSaved')), showErrorToast),
    };
  }

  function handleDeleted() {
    onDeleted?.();
    showToast(t('selling.delete.done'));
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('selling.delete.title'),
      message: t('selling.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteListing
        .mutateAsync(listingId)
        .then(handleDeleted, showErrorToast);
    }
  }

  const actions = [
    {
      icon: 'pencil-outline',
      title: t('selling.edit'),
      onPress: () => navigation.navigate(SHOP_ROUTES.editor, { listingId }),
    },
  ];
  const isSingleItem = kind === 'declutter' || kind === 'property';
  if (isSingleItem && status === 'active') {
    actions.push(
      buildUpdateAction('check-circle-outline', t('selling.markSold'), {
        stock: 0,
      }),
    );
  }
  if (isSingleItem && status === 'sold') {
    actions.push(
      buildUpdateAction('refresh', t('selling.relist'), { stock: 1 }),
    );
  }
  actions.push(
    status === 'hidden'
      ? buildUpdateAction('eye-outline', t('selling.show'), {
          status: 'active',
        })
      : buildUpdateAction('eye-off-outline', t('selling.hide'), {
          status: 'hidden',
        }),
    {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('selling.delete.action'),
      onPress: handleDelete,
    },
  );
  return actions.map(action => ({ ...action, requiresNetwork: true }));
}
