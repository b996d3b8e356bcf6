export type FailureReason = 'permission' | 'auth' | 'notFound' | 'noResponse' | 'unsupported';

export type ConnectionState =
  | { status: 'idle' | 'joining' | 'probing' | 'connected' | 'lost' }
  | { status: 'failed'; reason: FailureReason };

export type ConnectionEvent =
  | { type: 'started' | 'joined' | 'identified' | 'linkLost' | 'disconnected' }
  | { type: 'failed'; reason: FailureReason };

/**
 * Returns `state` itself for an event that is illegal in it. The state stays `lost` during the
 * single automatic retry.
 */
export function getNextConnectionState(
  state: ConnectionState,
  event: ConnectionEvent,
): ConnectionState {
  const { status } = state;
  switch (event.type) {
    case 'started':
      return status === 'idle' || status === 'failed' ? { status: 'joining' } : state;
    case 'joined':
      return status === 'joining' ? { status: 'probing' } : state;
    case 'identified':
      return status === 'probing' || status === 'lost' ? { status: 'connected' } : state;
    case 'linkLost':
      return status === 'connected' ? { status: 'lost' } : state;
    case 'failed':
      if (status === 'lost') return { status: 'failed', reason: 'noResponse' };
      return status === 'joining' || status === 'probing'
        ? { status: 'failed', reason: event.reason }
        : state;
    case 'disconnected':
      return { status: 'idle' };
  }
}
