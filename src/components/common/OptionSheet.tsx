import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppModal } from './AppModal';
import { RadioRow } from './RadioRow';

export interface DropdownOption<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  value: Value;
  options: DropdownOption<Value>[];
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** The options of a DropdownField under VoiceOver, which sees the library's list as one element. */
export function OptionSheet<Value extends string | number>({
  value,
  options,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <AppModal placement="bottom" onDismiss={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.lg } });
