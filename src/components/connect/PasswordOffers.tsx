import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceName } from '../../hooks/useDevice';
import { useRuntime } from '../../hooks/useRuntime';
import {
  listPasswordOffers,
  type PasswordOffer,
} from '../../stores/actions/connection/listPasswordOffers';
import { RowCard } from '../common/Card';
import { ExpandableRows } from '../common/ExpandableRows';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

interface PasswordOffersProps {
  excludedDeviceId: string | null;
  onSelect: (password: string) => void;
}

function OfferRow({ offer, onPress }: { offer: PasswordOffer; onPress: () => void }) {
  const { t } = useTranslation();
  const name = useDeviceName(offer.device ?? undefined);
  return (
    <ListRow
      title={
        offer.device ? t('connect.password.useSaved', { name }) : t('connect.password.useFactory')
      }
      description={offer.device ? null : t('connect.password.factoryHint')}
      leading={<IconBadge icon={offer.device ? 'key-variant' : 'factory'} />}
      onPress={onPress}
    />
  );
}

export function PasswordOffers({ excludedDeviceId, onSelect }: PasswordOffersProps) {
  const runtime = useRuntime();
  const [offers, setOffers] = useState<PasswordOffer[]>([]);

  useEffect(() => {
    void listPasswordOffers(runtime).then(setOffers);
  }, [runtime]);

  const otherOffers = offers.filter(({ device }) => device?.id !== excludedDeviceId);
  if (otherOffers.length === 0) return null;
  return (
    <RowCard>
      <ExpandableRows
        items={otherOffers}
        initialCount={3}
        renderRow={(offer) => <OfferRow offer={offer} onPress={() => onSelect(offer.password)} />}
      />
    </RowCard>
  );
}
