import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'badge' | 'children' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// In both rows the whole row is the control, and the switch or the box only shows its state.

export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={rowProps.isDisabled} />
        </View>
      }
    />
  );
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  if (isChecked) return <AppIcon name="checkbox-marked" color="primary" />;
  return <AppIcon name="checkbox-blank-outline" color="outline" />;
}

export function CheckboxRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<CheckboxIcon isChecked={value} />}
      trailing={null}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
