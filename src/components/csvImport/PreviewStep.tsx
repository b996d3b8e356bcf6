import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import type { CalendarScope } from '../../navigation/types';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { BottomBar } from '../common/BottomBar';
import { RowCard } from '../common/Card';
import { RowWithAction } from '../common/RowWithAction';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { StepRow } from '../common/StepRow';
import { ColumnFields } from './ColumnFields';
import { DefaultFields } from './DefaultFields';
import { PreviewEventList } from './PreviewEventList';
import { PreviewNotices } from './PreviewNotices';
import type { ReadyCsvFile } from './useCsvFile';
import { useCsvPreview } from './useCsvPreview';
import { useImportDraft } from './useImportDraft';

const VIEWS = ['events', 'columns'] as const;

interface PreviewStepProps {
  file: ReadyCsvFile;
  scope: CalendarScope;
  onChooseFile: () => void;
}

export function PreviewStep({ file, scope, onChooseFile }: PreviewStepProps) {
  const { t } = useTranslation();
  const device = useDevice(scope.deviceId);
  const preview = useCsvPreview(file.text, device);
  const [importDraft, isImporting] = useImportDraft(preview, file.fileName, scope);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    preview.mapping.start === undefined ? 'columns' : 'events',
  );
  useAnnouncement(t('common.eventCount', { count: preview.events.length }));

  const header = (
    <>
      <RowCard>
        <RowWithAction
          action={
            <AppIconButton
              icon="folder-open-outline"
              color="primary"
              accessibilityLabel={t('csvImport.chooseAnotherFile')}
              onPress={onChooseFile}
            />
          }
        >
          <StepRow
            status="done"
            title={file.fileName}
            description={t('csvImport.rowCount', { count: preview.rowCount })}
          />
        </RowWithAction>
      </RowCard>
      <SegmentedControl
        value={view}
        options={VIEWS.map((value) => ({ value, label: t(`csvImport.views.${value}`) }))}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader exitKind="close" title={t('csvImport.title')} />}
      footer={
        <BottomBar hint={preview.disabledReason}>
          <AppButton
            mode="contained"
            label={t('csvImport.create')}
            isDisabled={preview.disabledReason !== null}
            isBusy={isImporting}
            onPress={importDraft}
          />
        </BottomBar>
      }
    >
      {view === 'events' ? (
        <PreviewEventList preview={preview} device={device}>
          {header}
          <PreviewNotices preview={preview} />
        </PreviewEventList>
      ) : (
        <ScrollContent>
          {header}
          <ColumnFields preview={preview} device={device} />
          <DefaultFields preview={preview} device={device} />
        </ScrollContent>
      )}
    </Screen>
  );
}
