import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: AppButtonProps[];
}

export function Notice({ message, title, tone = 'primary', icon, actions = [] }: NoticeProps) {
  const backgroundColor = useAppTheme().colors[`${tone}Container`];
  useAnnouncement(tone === 'error' ? (title ?? message) : null);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.row}>
        <AppIcon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
        <View style={styles.texts}>
          {title ? <AppText variant="titleSmall">{title}</AppText> : null}
          <AppText>{message}</AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton
              key={action.label}
              color={tone === 'neutral' ? 'primary' : tone}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});
