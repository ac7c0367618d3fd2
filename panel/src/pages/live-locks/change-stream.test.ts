import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { IDLE_TIMEOUT_MS, openChangeStream, RECONNECT_DELAY_MS } from './change-stream';

function openTestStream() {
  const connections: FakeEventSource[] = [];
  class FakeEventSource extends EventTarget {
    close = vi.fn();
    constructor() {
      super();
      connections.push(this);
    }
  }
  vi.stubGlobal('EventSource', FakeEventSource);
  const onConnectionStateChange = vi.fn();
  const closeStream = openChangeStream({ onChange: vi.fn(), onConnectionStateChange });
  const emitEvent = (type: string) => connections.at(-1)?.dispatchEvent(new Event(type));
  return { connections, onConnectionStateChange, closeStream, emitEvent };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('reports each change of the connection state', () => {
  const { emitEvent, onConnectionStateChange } = openTestStream();

  emitEvent('open');
  emitEvent('error');

  expect(onConnectionStateChange.mock.calls).toEqual([['live'], ['reconnecting']]);
});

it('reconnects after an error', () => {
  const { emitEvent, connections } = openTestStream();

  emitEvent('error');
  vi.advanceTimersByTime(RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(2);
});

it('replaces a connection whose pings have stopped', () => {
  const { connections } = openTestStream();

  vi.advanceTimersByTime(IDLE_TIMEOUT_MS + RECONNECT_DELAY_MS);

  expect(connections.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

it('keeps a connection that receives pings', () => {
  const { emitEvent, connections } = openTestStream();

  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  emitEvent('ping');
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(connections).toHaveLength(1);
});

it('does not reconnect once closed', () => {
  const { emitEvent, closeStream, connections } = openTestStream();
  emitEvent('error');

  closeStream();
  vi.advanceTimersByTime(RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(1);
});
