import { cleanLine, deduplicateLines } from '@portal/domain/text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { Chip } from '../chip';
import { Row, Stack } from '../layout';
import { useUiStrings } from '../strings';
import { Field, type FieldProps } from './field';
import { TextInput } from './text-input';

interface TagsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder: string;
  /** Splits typed or pasted text into several tags. */
  separator?: RegExp;
}

/** Edits a list of short texts, such as skills. */
export function TagsField<Values extends FieldValues>({
  control,
  name,
  placeholder,
  separator = /[,;•\n]/,
  ...labels
}: TagsFieldProps<Values>): ReactNode {
  const t = useUiStrings();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  // Typed text is part of the value at once, because tapping a phone's submit button causes no blur.
  const [typing, setTyping] = useState<{ text: string; earlierTags: string[] }>();
  const text = typing?.text ?? '';
  const tags: string[] = typing?.earlierTags ?? value ?? [];
  // An invalid item makes `error` an array with one entry for each item.
  const error = [fieldState.error].flat().find(Boolean)?.message;

  function updateTags(earlierTags: string[], newText: string): void {
    setTyping(newText === '' ? undefined : { text: newText, earlierTags });
    onChange(deduplicateLines([...earlierTags, ...newText.split(separator).map(cleanLine)]));
  }

  function addTags(): void {
    setTyping(undefined);
  }

  return (
    <Field {...labels} error={error}>
      <Row align="stretch">
        <Stack fill>
          <TextInput
            ref={ref}
            label={labels.label}
            placeholder={placeholder}
            value={text}
            hasError={fieldState.invalid}
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(newText) => updateTags(tags, newText)}
            onSubmitEditing={addTags}
            onBlur={addTags}
          />
        </Stack>
        <Button
          label={t('add')}
          aria-label={t('addTo', { label: labels.label })}
          variant="secondary"
          onPress={addTags}
        />
      </Row>
      {tags.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('remove', { label: tag })}
              isSelected
              trailingIcon={X}
              onPress={() =>
                updateTags(
                  tags.filter((other) => other !== tag),
                  text,
                )
              }
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
