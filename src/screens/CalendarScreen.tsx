import { useState } from 'react';
import { View } from 'react-native';
import { DraftList } from '../components/drafts/DraftList';
import { SlotPanel } from '../components/slots/SlotPanel';
import { useSlots } from '../components/slots/useSlots';
import { CalendarTimeWarning } from '../components/status/CalendarTimeWarning';
import { useStatusQuery } from '../components/status/useStatusQuery';
import type { Device } from '../domain/device';

export function CalendarScreen({ device }: { device: Device }) {
  const [slot, setSlot] = useState<number>();
  const statusQuery = useStatusQuery(device);
  const slots = useSlots(device);

  function refreshData() {
    statusQuery.refreshData();
    slots.query.refreshData();
  }

  return (
    <DraftList workspace={{ device, slot, ...slots, query: { ...slots.query, refreshData } }}>
      <View>
        {statusQuery.status !== 'offline' && <CalendarTimeWarning device={device} />}
        <SlotPanel device={device} slot={slot ?? 1} slots={slots} onSlotChange={setSlot} />
      </View>
    </DraftList>
  );
}
