import { CsvImport } from '../components/csvImport/CsvImport';
import type { RootScreenProps } from '../navigation/types';

export function CsvImportScreen({ route }: RootScreenProps<'CsvImport'>) {
  return <CsvImport scope={route.params} />;
}
