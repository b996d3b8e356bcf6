import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { TextField, type TextFieldProps } from '../common/TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      // On iOS this keyboard also keeps quotes and dashes from turning typographic.
      keyboardType="ascii-capable"
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          forceTextInputFocus={false}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
