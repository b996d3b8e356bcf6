import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../domain/calendar/draft';
import { moveEvent } from '../../domain/calendar/moveEvent';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEventChange } from '../../hooks/useEventChange';
import { useOutputs } from '../../hooks/useOutputs';
import { ActionSheet } from '../common/ActionMenu';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { TimeSheet } from '../common/TimeSheet';
import { MoveSheet } from './MoveSheet';
import type { SelectionProps } from './SelectionHeader';

export function SelectionBar({
  draft,
  device,
  selectedIds,
  onChange,
}: SelectionProps & { device: Device | undefined }) {
  const { t } = useTranslation();
  const changeEvents = useEventChange();
  const { getLabel } = useOutputs(device);
  const [openSheet, setOpenSheet] = useState<'move' | 'output' | 'duration' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const selectedIdSet = new Set(selectedIds);
  const firstEvent = draft.events.find(({ id }) => selectedIdSet.has(id));

  // `changeEvent` returns an empty list to delete the event.
  const [applyChange] = useAsyncAction(
    async (
      kind: 'moved' | 'changed' | 'deleted',
      changeEvent: (event: CalendarEvent) => CalendarEvent | [],
    ) => {
      await changeEvents(
        draft.id,
        t(`events.selection.${kind}`, { count: selectedIds.length }),
        (events) =>
          events.flatMap((event) => (selectedIdSet.has(event.id) ? changeEvent(event) : event)),
      );
      onChange(null);
    },
  );

  const buttonProps = { mode: 'outlined', isDisabled: !firstEvent } as const;
  return (
    <>
      <BottomBar hint={firstEvent ? null : t('events.selection.hint')}>
        <AppButton
          {...buttonProps}
          icon="clock-outline"
          label={t('events.move.action')}
          onPress={() => setOpenSheet('move')}
        />
        <AppButton
          {...buttonProps}
          icon="electric-switch"
          label={t('fields.output')}
          onPress={() => setOpenSheet('output')}
        />
        <AppButton
          {...buttonProps}
          icon="timer-outline"
          label={t('fields.duration')}
          onPress={() => setOpenSheet('duration')}
        />
        <AppButton
          {...buttonProps}
          icon="delete-outline"
          color="error"
          label={t('common.delete')}
          onPress={() => applyChange('deleted', () => [])}
        />
      </BottomBar>
      {openSheet === 'move' && firstEvent && (
        <MoveSheet
          sampleEvent={firstEvent}
          onSubmit={(offsetMin) => applyChange('moved', (event) => moveEvent(event, offsetMin))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'output' && (
        <ActionSheet
          title={t('fields.output')}
          actions={(device?.options ?? DEFAULT_OPTIONS).outputs.map((output) => ({
            label: getLabel(output),
            icon: 'electric-switch',
            onPress: () => applyChange('changed', (event) => ({ ...event, output })),
          }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'duration' && firstEvent && (
        <TimeSheet
          isDuration
          title={t('fields.duration')}
          initialValueSec={firstEvent.durationSec}
          onSubmit={(durationSec) => applyChange('changed', (event) => ({ ...event, durationSec }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
