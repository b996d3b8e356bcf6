import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { RADIUS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const clearButton = (
    <TextInput.Icon
      icon="close"
      accessibilityLabel={t('fields.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextInput
      mode="outlined"
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      left={<TextInput.Icon icon="magnify" aria-hidden />}
      right={value === '' ? null : clearButton}
      outlineStyle={{ borderRadius: RADIUS.pill }}
      style={{ backgroundColor: colors.surface }}
    />
  );
}
