import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, useConfirm } from '../../components';

/** Says that `form` continues a draft, and offers to discard it. */
export function DraftNotice({ form }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  if (!form.isDraftRestored) {
    return null;
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('content.draft.discardTitle'),
      message: t('content.draft.discardMessage'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardDraft();
    }
  }

  return (
    <Notice
      icon="file-restore-outline"
      message={t('content.draft.restored')}
      action={
        <Button
          variant="text"
          isCompact
          label={t('content.draft.startOver')}
          onPress={handleDiscard}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -12, marginRight: -8 },
});
