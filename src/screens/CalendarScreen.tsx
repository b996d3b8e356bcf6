import { useState } from 'react';
import { DraftList } from '../components/drafts/DraftList';
import { SlotPanel } from '../components/slots/SlotPanel';
import { useSlots } from '../components/slots/useSlots';
import type { Device } from '../domain/device';

export function CalendarScreen({ device }: { device: Device }) {
  const [slot, setSlot] = useState(1);
  const slots = useSlots(device);
  return (
    <DraftList workspace={{ device, slot, ...slots }}>
      <SlotPanel device={device} slot={slot} slots={slots} onSlotChange={setSlot} />
    </DraftList>
  );
}
