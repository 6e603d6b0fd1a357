import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Field, type FieldProps } from '../forms/Field';
import { Sheet, type SheetProps } from './Sheet';
import { useBusy } from '../controls/useBusy';

interface Props
  extends
    Pick<SheetProps, 'visible' | 'onClose' | 'message' | 'children'>,
    Pick<
      FieldProps,
      'label' | 'placeholder' | 'hint' | 'limit' | 'multiline' | 'inputMode' | 'autoCapitalize'
    > {
  title: string;
  initialValue?: string;
  /** "Save" unless given. */
  submitLabel?: string;
  /** Gives what is wrong with the trimmed text, in the reader's words. */
  validate?: (text: string) => string | undefined;
  /** Gets the trimmed text. The caller closes the sheet, so a failed save keeps what was typed. */
  onSubmit: (text: string) => unknown;
}

/** Asks for one piece of text. Children go under the field. */
export function PromptSheet({
  visible,
  onClose,
  title,
  message,
  children,
  initialValue = '',
  submitLabel,
  validate,
  onSubmit,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState<{ text?: string; error?: string }>({});
  const text = draft.text ?? initialValue;
  const [busy, submit] = useBusy(() => {
    const error = validate?.(text.trim());
    setDraft({ text, error });
    return error ? undefined : onSubmit(text.trim());
  });
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => setDraft({})}
      title={title}
      message={message}
      dirty={text.trim() !== initialValue.trim()}
      footer={<Button label={submitLabel ?? t('save')} loading={busy} onPress={submit} />}
    >
      <Field
        autoFocus
        selectTextOnFocus={!field.multiline}
        value={text}
        error={draft.error}
        onChangeText={(typed) => setDraft({ text: typed })}
        onSubmitEditing={field.multiline ? undefined : () => void submit()}
        {...field}
      />
      {children}
    </Sheet>
  );
}
