import { useTranslation } from 'react-i18next';
import { type Device } from '../../domain/device';
import { isDuplicateLabel, MAX_OUTPUT_LABEL_LENGTH } from '../../domain/remote/outputLabels';
import { useOutputs } from '../../hooks/useOutputs';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { saveOutputLabel } from '../../stores/actions/remote/saveOutputLabel';
import { TextInputDialog } from '../common/TextInputDialog';

interface OutputLabelDialogProps {
  device: Device;
  output: string;
  onClose: () => void;
}

export function OutputLabelDialog({ device, output, onClose }: OutputLabelDialogProps) {
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const runtime = useRuntime();
  const { showUndo } = useSnackbar();
  const storedLabel = getLabel(output);
  const hasLabel = storedLabel !== output;

  async function submitLabel(label: string) {
    await saveOutputLabel(runtime, device.id, output, label);
    if (hasLabel && label === '') {
      showUndo(t('remote.label.removed'), () =>
        saveOutputLabel(runtime, device.id, output, storedLabel),
      );
    }
  }

  return (
    <TextInputDialog
      title={t('remote.label.title', { output })}
      label={t('remote.label.field')}
      hint={t('remote.label.hint', { output })}
      initialValue={hasLabel ? storedLabel : ''}
      maxLength={MAX_OUTPUT_LABEL_LENGTH}
      validateValue={(label) =>
        isDuplicateLabel(device, output, label) ? t('remote.label.duplicate') : null
      }
      onSubmit={submitLabel}
      onClose={onClose}
    />
  );
}
