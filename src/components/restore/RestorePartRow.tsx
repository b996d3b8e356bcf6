import { useTranslation } from 'react-i18next';
import type { RestorePart } from '../../domain/backup/restorePlan';
import type { Device } from '../../domain/device';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { CheckboxRow } from '../common/ToggleRow';
import { usePartFormatters } from './usePartFormatters';

interface RestorePartRowProps {
  part: RestorePart;
  device: Device;
  onChange: (isSelected: boolean) => void;
}

export function RestorePartRow({ part, device, onChange }: RestorePartRowProps) {
  const { t } = useTranslation();
  const { describeChange, describeBlocker } = usePartFormatters(device);
  const { title, value, effect } = describeChange(part.change);

  if (part.blocker) {
    return (
      <ListRow title={title} description={value} leading={<AppIcon name="cancel" />}>
        <AppText variant="bodySmall" color="warning">
          {describeBlocker(part.blocker)}
        </AppText>
      </ListRow>
    );
  }
  return (
    <CheckboxRow title={title} description={value} value={part.isSelected} onChange={onChange}>
      {effect !== undefined && (
        <AppText variant="bodySmall" color="primary">
          {effect}
        </AppText>
      )}
      {part.change.kind === 'clock' && !part.isSelected && (
        <AppText variant="bodySmall" color="warning">
          {t('restore.review.dialHint')}
        </AppText>
      )}
    </CheckboxRow>
  );
}
