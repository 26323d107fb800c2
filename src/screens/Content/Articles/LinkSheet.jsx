import { articleLinkSchema } from '@dandali/common/content.js';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Form,
  Sheet,
  TextField,
  useApiForm,
} from '../../../components';

/** Asks for a URL. Unlike a FormSheet, it also works offline. */
export function LinkSheet({ sheet, onInsert }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: articleLinkSchema,
    defaultValues: { url: '' },
    async onSubmit({ url }) {
      await sheet.close();
      form.methods.reset();
      onInsert(url);
    },
  });
  return (
    <Form form={form}>
      <Sheet
        sheet={sheet}
        title={t('articles.link.title')}
        footer={<Button label={t('common.add')} onPress={form.submitForm} />}
      >
        <TextField
          name="url"
          label={t('articles.link.address')}
          placeholder={t('articles.link.placeholder')}
          hint={t('articles.link.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
      </Sheet>
    </Form>
  );
}
