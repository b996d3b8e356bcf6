import { createContext, type ReactNode, useEffect, useState } from 'react';
import type { AppServices } from '../services/types';
import { closeConnection } from '../stores/actions/connection/disconnectDevice';
import { loadAppData } from '../stores/actions/loadAppData';
import { createRuntime, type Runtime } from '../stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => {
    void loadAppData(runtime);
    return () => closeConnection(runtime);
  }, [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
