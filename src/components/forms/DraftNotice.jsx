import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';
import { useConfirm } from '../overlays/OverlayHost';

/** Shows that `form`, the result of `useDraft`, continues a draft, and offers to discard it. */
export function DraftNotice({ form }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('draft.discard.title'),
      message: t('draft.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardDraft();
    }
  }

  const button = (
    <Button
      variant="text"
      isCompact
      label={t('draft.discard.action')}
      onPress={handlePress}
      style={styles.button}
    />
  );
  return form.isDraftRestored ? (
    <Notice
      icon="file-edit-outline"
      message={t('draft.restored')}
      action={button}
    />
  ) : null;
}

const styles = StyleSheet.create({ button: { margin: -12, marginLeft: 0 } });
