import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { describeWriteFailure } from '../../locales/errorMessages';
import { isOutcomeUnknown } from '../../services/device/DeviceError';
import type { PartResult, SaveResults } from '../../stores/actions/configuration/saveConfiguration';
import { BottomSheet } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { useConfigurationFormatters } from './useConfigurationFormatters';

function isKnownFailure(result: PartResult<unknown>): boolean {
  if (result.status === 'failed') return !isOutcomeUnknown(result.errorKind);
  return result.status === 'mismatch';
}

function getOutcome({ clock, timeZone }: SaveResults) {
  const partResults = compact([clock, timeZone]);
  if (partResults.every(isKnownFailure)) return 'failed';
  return partResults.some(isKnownFailure) ? 'partlyFailed' : 'unknown';
}

interface PartNoticeProps<Value> {
  title: string;
  result: PartResult<Value>;
  formatValue: (value: Value) => string;
}

function PartNotice<Value>({ title, result, formatValue }: PartNoticeProps<Value>) {
  const { t } = useTranslation();

  function getMessage() {
    if (result.status === 'verified') return t('configuration.saved');
    if (result.status !== 'mismatch') return describeWriteFailure(result, t);
    return t('configuration.result.mismatch', {
      expected: formatValue(result.expected),
      actual: formatValue(result.actual),
    });
  }

  const failureTone = isKnownFailure(result) ? 'error' : 'warning';
  const tone = result.status === 'verified' ? 'success' : failureTone;
  return <Notice tone={tone} title={title} message={getMessage()} />;
}

interface SaveResultSheetProps {
  results: SaveResults;
  onClose: () => void;
}

/** Reports each part of a save in which at least one was not verified. */
export function SaveResultSheet({ results, onClose }: SaveResultSheetProps) {
  const { t } = useTranslation();
  const { formatClockSettings, formatZoneSettings } = useConfigurationFormatters();
  const { clock, timeZone } = results;
  return (
    <BottomSheet
      title={t(`configuration.result.${getOutcome(results)}`)}
      subtitle={t('configuration.result.editsKept')}
      primaryAction={{ label: t('configuration.result.close'), onPress: onClose }}
      onDismiss={onClose}
    >
      {clock && (
        <PartNotice
          title={t('configuration.clock')}
          result={clock}
          formatValue={formatClockSettings}
        />
      )}
      {timeZone && (
        <PartNotice
          title={t('timeZone.title')}
          result={timeZone}
          formatValue={formatZoneSettings}
        />
      )}
    </BottomSheet>
  );
}
