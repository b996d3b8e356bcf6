import { ManualConnectForm } from '../components/connect/ManualConnectForm';
import type { RootScreenProps } from '../navigation/types';

export function ManualConnectScreen({ route }: RootScreenProps<'ManualConnect'>) {
  return <ManualConnectForm destination={route.params.destination} />;
}
