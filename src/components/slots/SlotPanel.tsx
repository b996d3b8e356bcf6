import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { hasCapability } from '../../domain/firmware';
import { ActionMenu } from '../common/ActionMenu';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/Card';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { ClearedSlotNotice } from './ClearedSlotNotice';
import { SlotField, type SlotFieldProps } from './SlotField';
import { useSlotActions } from './useSlotActions';

export function SlotPanel(props: SlotFieldProps) {
  const { device, slot, slots } = props;
  const { t } = useTranslation();
  const { copySlot, isCopying, confirmClear, isClearing } = useSlotActions(device, slot);
  const eventCount = slots.eventsBySlot.get(slot)?.length;
  const isOffline = slots.query.status === 'offline';
  const slotName = t('common.slotName', { slot });

  function getSummary() {
    if (isClearing) return t('slots.clearing');
    if (eventCount !== undefined) {
      return t('slots.usage', { eventCount, limit: device.limits.maxEventCount });
    }
    if (!hasCapability(device, 'calendarRead')) return t('slots.unreadable');
    if (isOffline) return t('slots.offline');
    return t(slots.query.status === 'loading' ? 'slots.reading' : 'slots.unknown');
  }

  function getClearDescription() {
    if (isOffline) return t('workspace.needsConnection');
    return t(eventCount === 0 ? 'slots.clear.alreadyEmpty' : 'slots.clear.hint');
  }

  return (
    <View style={styles.panel}>
      <QueryFailureNotice query={slots.query} />
      {device.clearedSlots
        .filter((entry) => !slots.eventsBySlot.get(entry.slot)?.length)
        .map((entry) => (
          <ClearedSlotNotice key={entry.slot} deviceId={device.id} {...entry} />
        ))}
      <RowCard>
        <View style={styles.field}>
          <SlotField {...props} />
        </View>
        <View style={styles.footer}>
          <View style={styles.summaryRow}>
            <AppText color="onSurfaceVariant" style={styles.summary}>
              {getSummary()}
            </AppText>
            {Boolean(eventCount) && (
              <AppButton
                icon="download"
                label={t('slots.copy')}
                isBusy={isCopying}
                onPress={copySlot}
              />
            )}
          </View>
          <ActionMenu
            title={slotName}
            icon="dots-horizontal"
            accessibilityLabel={t('common.actionsFor', { name: slotName })}
            actions={[
              {
                label: t('slots.clear.action'),
                description: getClearDescription(),
                icon: 'bell-off-outline',
                isDisabled: isOffline || eventCount === 0,
                onPress: confirmClear,
              },
            ]}
          />
        </View>
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingBottom: SPACING.sm },
  field: { padding: SPACING.lg },
  footer: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  summaryRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  summary: { flexShrink: 1, padding: SPACING.sm },
});
