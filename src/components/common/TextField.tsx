import type { Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'error' | 'ref'>, FieldMessageProps {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ error, hint, ref, ...inputProps }: TextFieldProps) {
  const { colors } = useAppTheme();
  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        accessibilityLabel={inputProps.label}
        autoCapitalize="sentences"
        autoCorrect={false}
        returnKeyType="done"
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: RADIUS.field } });
