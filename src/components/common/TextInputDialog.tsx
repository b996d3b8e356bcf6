import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../locales/errorMessages';
import { AppDialog } from './AppDialog';
import { TextField, type TextFieldProps } from './TextField';

interface TextInputDialogProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'maxLength' | 'keyboardType' | 'autoCapitalize'
> {
  title: string;
  initialValue: string;
  confirmLabel?: string;
  /** Returns the error for a trimmed value. By default a value is required. */
  validateValue?: (value: string) => string | null;
  /** Receives the trimmed value. If it rejects, the dialog stays open and shows why. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

/** Holds its own text: a portal delivers props one commit late, which would undo each keystroke. */
function DialogTextField({ defaultValue, onChangeText, ...fieldProps }: TextFieldProps) {
  const [text, setText] = useState(defaultValue);

  function changeText(newText: string) {
    setText(newText);
    onChangeText?.(newText);
  }

  return <TextField {...fieldProps} value={text} onChangeText={changeText} />;
}

export function TextInputDialog(props: TextInputDialogProps) {
  const { t } = useTranslation();
  const {
    title,
    initialValue,
    confirmLabel = t('common.save'),
    validateValue = (text) => (text === '' ? t('fields.nameErrors.empty') : null),
    onSubmit,
    onClose,
    ...fieldProps
  } = props;
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const [submitValue] = useAsyncAction(async () => {
    const validationError = validateValue(value.trim());
    if (validationError) return setError(validationError);
    try {
      await onSubmit(value.trim());
      onClose();
    } catch (submitError) {
      setError(describeError(submitError, t));
    }
  });

  function changeValue(text: string) {
    setValue(text);
    setError(null);
  }

  return (
    <AppDialog title={title} confirmLabel={confirmLabel} onConfirm={submitValue} onCancel={onClose}>
      <DialogTextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        defaultValue={initialValue}
        error={error}
        onChangeText={changeValue}
        onSubmitEditing={() => submitValue()}
      />
    </AppDialog>
  );
}
