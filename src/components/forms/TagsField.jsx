import { deduplicateTags } from '@dandali/common/schemas.js';
import { normalizeLine } from '@dandali/common/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Row } from '../layout/Flex';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

function appendTags(tags, text) {
  return deduplicateTags([
    ...tags,
    ...text
      .split(/[,;،\n]/)
      .map(normalizeLine)
      .filter(Boolean),
  ]);
}

/** Edits a list of short labels. The form value includes text that was typed but not yet added. */
export function TagsField({ name, label, hint, placeholder, isOptional }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [addedTags, setAddedTags] = useState(field.value);
  const [draftText, setDraftText] = useState('');

  function updateTags(tags, text) {
    setAddedTags(tags);
    setDraftText(text);
    field.onChange(appendTags(tags, text));
  }

  function handleAdd() {
    updateTags(appendTags(addedTags, draftText), '');
  }

  function handleRemove(removedTag) {
    updateTags(
      addedTags.filter(tag => tag !== removedTag),
      draftText,
    );
  }

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      error={fieldState.error}
      hint={hint}
    >
      <Row>
        <Input
          ref={field.ref}
          aria-label={label}
          placeholder={placeholder}
          value={draftText}
          onChangeText={text => updateTags(addedTags, text)}
          onSubmitEditing={handleAdd}
          submitBehavior="submit"
          hasError={fieldState.invalid}
          style={styles.input}
        />
        <Button
          variant="tonal"
          label={t('common.add')}
          isDisabled={!draftText.trim()}
          onPress={handleAdd}
        />
      </Row>
      {addedTags.length > 0 ? (
        <Row rowGap={0} canWrap>
          {addedTags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('common.removeItem', { name: tag })}
              trailingIcon="close"
              onPress={() => handleRemove(tag)}
            />
          ))}
        </Row>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
