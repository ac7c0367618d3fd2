import type { StreamLiveLockEventsData } from '@hushblock/api-client';

const STREAM_URL: StreamLiveLockEventsData['url'] = '/admin/live-locks/stream';

export const RECONNECT_DELAY_MS = 3000;
/** Longer than two of the server's pings, which are 25 s apart. */
export const IDLE_TIMEOUT_MS = 60_000;

export type ConnectionState = 'connecting' | 'live' | 'reconnecting';

interface ChangeStreamListeners {
  /** Also called on each connection, which covers the changes missed while disconnected. */
  onChange: () => void;
  onConnectionStateChange: (state: ConnectionState) => void;
}

/**
 * Keeps the stream open until the returned function is called. EventSource's own retry is not
 * enough: it stops after a proxy's 502, and never detects a half-open connection.
 */
export function openChangeStream({
  onChange,
  onConnectionStateChange,
}: ChangeStreamListeners): () => void {
  let eventSource: EventSource;
  let timer: ReturnType<typeof setTimeout>;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function restartIdleTimer(): void {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function scheduleReconnect(): void {
    eventSource.close();
    onConnectionStateChange('reconnecting');
    restartTimer(openConnection, RECONNECT_DELAY_MS);
  }

  function openConnection(): void {
    eventSource = new EventSource(STREAM_URL);
    eventSource.addEventListener('open', () => onConnectionStateChange('live'));
    eventSource.addEventListener('change', onChange);
    eventSource.addEventListener('ping', restartIdleTimer);
    eventSource.addEventListener('error', scheduleReconnect);
    restartIdleTimer();
  }

  openConnection();
  return () => {
    clearTimeout(timer);
    eventSource.close();
  };
}
