import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppButton } from './AppButton';
import { AppModal } from './AppModal';
import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Open while mounted. Built on Modal, because Paper's Dialog labels its backdrop in English. */
export function AppDialog(props: AppDialogProps) {
  const { title, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <AppModal placement="center" onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText role="heading" variant="headlineSmall">
          {title}
        </AppText>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <AppButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <AppButton
          label={confirmLabel}
          color={isDestructive ? 'error' : 'primary'}
          onPress={onConfirm}
        />
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
