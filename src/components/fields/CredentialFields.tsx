import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { type Credentials, getPasswordError, getSsidError } from '../../domain/credentials';
import { TextField } from '../common/TextField';
import { SwitchRow } from '../common/ToggleRow';
import { PasswordField } from './PasswordField';

/** The fields below need a FormProvider whose values include the ones that they edit. */
export interface CredentialValues extends Credentials {
  isRemembered: boolean;
}

interface CredentialInputProps {
  hint?: string | null;
  onSubmitEditing: () => void;
}

export function SsidInput({ hint, onSubmitEditing }: CredentialInputProps) {
  const { t } = useTranslation();

  function validateSsid(ssid: string) {
    const error = getSsidError(ssid);
    return error === null || t(`fields.ssidErrors.${error}`);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<CredentialValues, 'ssid'>({ name: 'ssid', rules: { validate: validateSsid } });
  return (
    <TextField
      ref={ref}
      label={t('fields.ssid')}
      value={value}
      error={fieldState.error?.message}
      hint={value === value.trim() ? hint : t('fields.ssidSpaceHint')}
      autoCapitalize="none"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={() => fieldState.isDirty && onBlur()}
      onSubmitEditing={() => onSubmitEditing()}
    />
  );
}

export function PasswordInput(
  props: CredentialInputProps & { label: string; isRequired: boolean },
) {
  const { label, isRequired, hint, onSubmitEditing } = props;
  const { t } = useTranslation();

  function validatePassword(password: string) {
    const error = isRequired && password === '' ? 'required' : getPasswordError(password);
    return error === null || t(`fields.passwordErrors.${error}`);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<CredentialValues, 'password'>({
    name: 'password',
    rules: { validate: validatePassword },
  });
  return (
    <PasswordField
      ref={ref}
      label={label}
      value={value}
      error={fieldState.error?.message}
      hint={hint}
      onChangeText={onChange}
      onBlur={() => fieldState.isDirty && onBlur()}
      onSubmitEditing={() => onSubmitEditing()}
    />
  );
}

/** Render it inside a Card. */
export function RememberPasswordSwitch() {
  const { t } = useTranslation();
  const { field } = useController<CredentialValues, 'isRemembered'>({ name: 'isRemembered' });
  return (
    <View style={styles.switchRow}>
      <SwitchRow
        title={t('fields.rememberPassword')}
        description={t('fields.rememberPasswordHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
