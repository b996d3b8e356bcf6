import type { CalendarScope } from '../../navigation/types';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { useCsvFile } from './useCsvFile';

export function CsvImport({ scope }: { scope: CalendarScope }) {
  const { file, chooseFile } = useCsvFile();
  if (file.status !== 'ready') return <FileStep file={file} onChooseFile={chooseFile} />;
  // The key discards the columns and answers that were chosen for the previous file.
  return <PreviewStep key={file.id} file={file} scope={scope} onChooseFile={chooseFile} />;
}
