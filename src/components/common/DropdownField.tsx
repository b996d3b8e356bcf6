import { useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import type { FieldMessageProps } from './FieldMessage';
import { type DropdownOption, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { getPlatformRole } from './platformRole';

const VISIBLE_OPTION_COUNT = 7;

interface DropdownFieldProps<Value> extends FieldMessageProps {
  label: string;
  value: Value;
  /** Defaults to the label of the selected option, or to `value` itself if no option has it. */
  valueText?: string;
  options: DropdownOption<Value>[];
  onChange: (value: Value) => void;
}

/** The library draws only the list: its own trigger has no role, value or floating label. */
export function DropdownField<Value extends string | number>(props: DropdownFieldProps<Value>) {
  const { value, valueText, options, onChange, ...fieldProps } = props;
  const { colors } = useAppTheme();
  const windowHeight = useWindowDimensions().height;
  const anchorRef = useRef<View>(null);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [openDirection, setOpenDirection] = useState<'top' | 'bottom' | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  async function openList() {
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      return setIsSheetOpen(true);
    }
    // The library opens upwards only when fewer than two options would fit below the field.
    anchorRef.current?.measureInWindow((_x, y) => {
      setOpenDirection(y > windowHeight / 2 ? 'top' : 'bottom');
      dropdownRef.current?.open();
    });
  }

  const dropdown = (
    <View ref={anchorRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Dropdown
        ref={dropdownRef}
        // The library writes an index into each item.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={value}
        accessibilityLabel={openDirection ? fieldProps.label : undefined}
        flatListProps={{ accessibilityLabel: undefined, initialNumToRender: 20 }}
        selectedTextProps={{ style: styles.hidden }}
        renderRightIcon={() => null}
        dropdownPosition={openDirection ?? 'bottom'}
        mode="auto"
        inverted={false}
        autoScroll={options.findIndex((option) => option.value === value) >= VISIBLE_OPTION_COUNT}
        activeColor={colors.primaryContainer}
        onBlur={() => setOpenDirection(null)}
        onChange={(option: DropdownOption<Value>) => onChange(option.value)}
        style={styles.trigger}
        containerStyle={[
          styles.list,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
        renderItem={(option: DropdownOption<Value>, isSelected) => (
          <View style={styles.option}>
            <AppText variant="bodyLarge" style={styles.optionLabel}>
              {option.label}
            </AppText>
            {isSelected && <AppIcon name="check" size={20} color="primary" />}
          </View>
        )}
      />
    </View>
  );

  return (
    <>
      <PickerField
        {...fieldProps}
        role={getPlatformRole('combobox')}
        aria-expanded={openDirection !== null}
        valueText={valueText ?? selectedOption?.label ?? String(value)}
        icon="menu-down"
        anchor={dropdown}
        onPress={openList}
      />
      {isSheetOpen && (
        <OptionSheet
          value={value}
          options={options}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
  hidden: { display: 'none' },
  // The library adds Android's status bar to a position that already includes it edge to edge.
  list: { top: -(StatusBar.currentHeight ?? 0), borderRadius: RADIUS.field, overflow: 'hidden' },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  optionLabel: { flex: 1, paddingVertical: SPACING.sm },
});
