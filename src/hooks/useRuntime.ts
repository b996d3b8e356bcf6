import { use } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Runtime } from '../stores/runtime';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
