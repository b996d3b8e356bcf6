import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, pl, registerTranslation } from 'react-native-paper-dates';
import { SPACING } from '../../constants/layout';
import { BottomSheet } from './BottomSheet';

registerTranslation('en', en);
registerTranslation('pl', pl);

interface DateSheetProps {
  title: string;
  value: Date;
  onSubmit: (date: Date) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, onSubmit, onClose }: DateSheetProps) {
  const { t, i18n } = useTranslation();
  return (
    <BottomSheet
      title={title}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      onDismiss={onClose}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={i18n.language}
          startWeekOnMonday
          date={value}
          onChange={({ date }) => {
            onClose();
            if (date) onSubmit(date);
          }}
        />
      </View>
    </BottomSheet>
  );
}

// The calendar fills its parent, which must fit a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 430, marginHorizontal: -SPACING.lg } });
