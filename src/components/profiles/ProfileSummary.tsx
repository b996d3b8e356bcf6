import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { isInstantAction } from '../../domain/outputAction';
import type { ProfileFields } from '../../domain/profiles/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { AppText } from '../common/AppText';

const TIMED_ACTIONS = ['ring', 'pulse'] as const;
const INSTANT_ACTIONS = ['on', 'off', 'toggle'] as const;

/** Says in one sentence what a profile does. */
export function ProfileSummary({ device, fields }: { device: Device; fields: ProfileFields }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getLabel, formatOutputAction } = useOutputs(device);
  const actions = isInstantAction(device.options, fields.action) ? INSTANT_ACTIONS : TIMED_ACTIONS;
  const action = actions.find((name) => name === fields.action) ?? 'custom';
  return (
    <AppText color="onSurfaceVariant" isCentered>
      {t(`profiles.summary.${action}`, {
        inputNo: fields.inputNo,
        output: getLabel(fields.output),
        duration: formatDuration(fields.durationSec),
        details: formatOutputAction(fields),
      })}
    </AppText>
  );
}
