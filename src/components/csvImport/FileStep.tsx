import { useTranslation } from 'react-i18next';
import { MAX_DRAFT_EVENT_COUNT } from '../../domain/calendar/draft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { RowCard } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { NumberBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { StepRow } from '../common/StepRow';
import type { PendingCsvFile } from './useCsvFile';

const STEPS = ['file', 'preview', 'draft'] as const;

interface FileStepProps {
  file: PendingCsvFile;
  onChooseFile: () => void;
}

export function FileStep({ file, onChooseFile }: FileStepProps) {
  const { t } = useTranslation();
  const failure = file.status === 'failed' ? file.failure : null;
  const summaryKey = failure ? (`csvImport.failures.${failure.kind}` as const) : 'csvImport.intro';
  const summaryTitle = t(`${summaryKey}.title`);
  useAnnouncement(failure && summaryTitle);

  function renderStep(step: (typeof STEPS)[number], index: number) {
    const texts = {
      title: t(`csvImport.steps.${step}.title`),
      description: t(`csvImport.steps.${step}.description`),
    };
    if (file.status === 'none') {
      return <ListRow key={step} {...texts} leading={<NumberBadge value={index + 1} />} />;
    }
    if (step !== 'file') return <StepRow key={step} {...texts} status="waiting" />;
    const status = failure ? 'failed' : 'running';
    return <StepRow key={step} {...texts} description={file.fileName} status={status} />;
  }

  return (
    <Screen
      header={<ScreenHeader exitKind="close" title={t('csvImport.title')} />}
      footer={
        <BottomBar>
          <AppButton
            mode="contained"
            icon="folder-open-outline"
            label={t(failure ? 'csvImport.chooseAnotherFile' : 'csvImport.chooseFile')}
            isBusy={file.status === 'reading'}
            onPress={onChooseFile}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <StateSummary
          icon={failure ? 'file-alert-outline' : 'file-import-outline'}
          tone={failure ? 'error' : 'primary'}
          title={summaryTitle}
          message={t(`${summaryKey}.message`, { ...failure, limit: MAX_DRAFT_EVENT_COUNT })}
        />
        <RowCard>{STEPS.map(renderStep)}</RowCard>
      </ScrollContent>
    </Screen>
  );
}
