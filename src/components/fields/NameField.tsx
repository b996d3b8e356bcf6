import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { SPACING } from '../../constants/layout';
import { getNameError, MAX_NAME_LENGTH, suggestValidName } from '../../domain/name';
import { findNonAsciiCharacter } from '../../domain/text';
import { AppButton } from '../common/AppButton';
import { TextField } from '../common/TextField';

/**
 * Edits `name` in the enclosing FormProvider. Only an empty name blocks saving; any other error
 * has a one-tap fix. Surrounding spaces are no error while typing, so the editor must trim them.
 */
export function NameField() {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ name: string }>({
    name: 'name',
    rules: { validate: (text) => text.trim() !== '' },
  });
  const name = value.trim();
  const nameError = name === '' && !fieldState.invalid ? null : getNameError(name);
  const suggestedName = nameError && suggestValidName(name);
  const character = findNonAsciiCharacter(name);

  return (
    <View>
      <TextField
        ref={ref}
        label={t('fields.name')}
        value={value}
        onChangeText={onChange}
        error={nameError && t(`fields.nameErrors.${nameError}`, { character })}
        right={<TextInput.Affix text={`${value.length}/${MAX_NAME_LENGTH}`} />}
      />
      {suggestedName ? (
        <AppButton
          icon="auto-fix"
          label={t('fields.fixName', { name: suggestedName })}
          onPress={() => onChange(suggestedName)}
          style={styles.fixButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fixButton: { alignSelf: 'flex-start', marginLeft: SPACING.sm, marginBottom: -SPACING.sm },
});
