import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { CommandLogEntry } from '../../domain/commandLog';
import type { Device } from '../../domain/device';
import { createFileName } from '../../domain/fileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { CardSegment } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListContent } from '../common/ListContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { StorageLoadState } from '../common/StorageLoadState';
import { CommandLogRow } from './CommandLogRow';
import { useCommandLog } from './useCommandLog';

export function CommandLog({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { formatDate } = useFormatters();
  const { entries, storageLoad } = useCommandLog(device.id);
  const header = <ScreenHeader title={t('commandLog.title')} />;

  const [shareLog] = useAsyncAction((sharedEntries: CommandLogEntry[]) => {
    const heading = [device.name, device.model, device.firmware, device.serialNumber].join(' · ');
    const lines = sharedEntries.map(
      ({ at, result, command }) =>
        `${formatDate(parseISO(at), 'yyyy-MM-dd HH:mm:ss xxx')}  ${result.padEnd(7)}  ${command}`,
    );
    return services.fileService.shareFile({
      fileName: createFileName(`${device.name} ${t('commandLog.title')}`, 'txt'),
      mimeType: 'text/plain',
      content: [`${t('commandLog.title')}: ${heading}`, '', ...lines, ''].join('\n'),
    });
  });

  if (!entries?.length) {
    return (
      <Screen header={header}>
        <ScrollContent>
          {entries ? (
            <EmptyState
              icon="history"
              title={t('commandLog.empty.title')}
              message={t('commandLog.empty.message')}
            />
          ) : (
            <StorageLoadState {...storageLoad} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <AppButton
            mode="contained"
            icon="share-variant-outline"
            label={t('commandLog.share')}
            onPress={() => shareLog(entries)}
          />
        </BottomBar>
      }
    >
      <ListContent
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <CommandLogRow entry={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
