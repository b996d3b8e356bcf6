import { ConnectFlow } from '../components/connect/ConnectFlow';
import type { RootScreenProps } from '../navigation/types';

export function ConnectScreen({ route }: RootScreenProps<'Connect'>) {
  return <ConnectFlow destination={route.params.destination} />;
}
