import { Controller } from 'react-hook-form';
import { TextField } from '../common/TextField';
import type { ZoneFormValues } from './zoneFormValues';

interface SignedTimeInputProps {
  name: 'standardOffsetMin' | 'dstRule.offsetMin' | `dstRule.${'start' | 'end'}.minuteOfDay`;
  label: string;
  hint?: string;
  errorText: string;
}

/** Typed rather than set on wheels, because the value can be negative or exceed 23:59. */
export function SignedTimeInput({ name, errorText, ...fieldProps }: SignedTimeInputProps) {
  return (
    <Controller<ZoneFormValues, typeof name>
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.invalid ? errorText : null}
          autoCapitalize="none"
          keyboardType="numbers-and-punctuation"
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
