import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, pl, registerTranslation } from 'react-native-paper-dates';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppButton } from './AppButton';
import { AppModal } from './AppModal';
import { AppText } from './AppText';

registerTranslation('en', en);
registerTranslation('pl', pl);

interface DateSheetProps {
  title: string;
  value: Date;
  onSubmit: (date: Date) => void;
  onClose: () => void;
}

/** Not a BottomSheet, whose scroll view would take the drags meant for the list of years. */
export function DateSheet({ title, value, onSubmit, onClose }: DateSheetProps) {
  const { t, i18n } = useTranslation();
  useAnnouncement(title);
  const theme = useAppTheme();
  // The calendar fades its month title, which leaves the secondary colour too little contrast.
  const calendarTheme = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
  };
  return (
    <AppModal placement="bottom" onDismiss={onClose}>
      <AppText role="heading" variant="headlineSmall" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={i18n.language}
            startWeekOnMonday
            startYear={value.getFullYear() - 2}
            endYear={value.getFullYear() + 12}
            date={value}
            onChange={({ date }) => {
              onClose();
              if (date) onSubmit(date);
            }}
          />
        </ThemeProvider>
      </View>
      <View style={styles.footer}>
        <AppButton mode="outlined" label={t('common.cancel')} onPress={onClose} />
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
  // The calendar fills its parent, which must fit a month of six weeks.
  calendar: { height: 430, flexShrink: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
