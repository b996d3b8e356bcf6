import { useState } from 'react';
import { readCsvTable } from '../../domain/csv/readCsvTable';
import type { CsvRefusal } from '../../domain/csv/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { readTextFile, type TextFileFailure } from '../../services/system/readTextFile';

export interface ReadyCsvFile {
  status: 'ready';
  id: string;
  fileName: string;
  text: string;
}

export type PendingCsvFile =
  | { status: 'none' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; fileName: string; failure: CsvRefusal | { kind: TextFileFailure } };

export function useCsvFile() {
  const { fileService, generateId } = useRuntime().services;
  const [file, setFile] = useState<PendingCsvFile | ReadyCsvFile>({ status: 'none' });

  const [chooseFile] = useAsyncAction(async () => {
    const pickedFile = await fileService.pickFile();
    if (!pickedFile) return;
    const { fileName } = pickedFile;
    setFile({ status: 'reading', fileName });

    const content = await readTextFile(pickedFile);
    if (content.kind !== 'text') return setFile({ status: 'failed', fileName, failure: content });
    const table = readCsvTable(content.text);
    if ('kind' in table) return setFile({ status: 'failed', fileName, failure: table });
    setFile({ status: 'ready', id: generateId(), fileName, text: content.text });
  });

  return { file, chooseFile };
}
