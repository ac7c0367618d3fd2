import { createTestApp } from '../../../dev/test-app/create-test-app';
import { createPersistedStore } from './persisted-store';
import { NewerFormatError } from './stored-value';

const NEWER_VALUE = '{"formatVersion":2,"value":{"total":5}}';

function createCounter(storedText?: string) {
  const { adapters, controls, stores } = createTestApp({
    storage: storedText === undefined ? {} : { counter: storedText },
  });
  const store = createPersistedStore(adapters.storage, 'counter', { count: 0 });
  const incrementCount = () => store.updateState(({ count }) => ({ count: count + 1 }));
  return { controls, getStoredItems: stores.storage.getState, incrementCount, store };
}

afterEach(() => jest.restoreAllMocks());

it('writes the state with its format version', async () => {
  const { getStoredItems, incrementCount, store } = createCounter();
  await store.loadState();

  await incrementCount();

  expect(getStoredItems()).toEqual({ counter: '{"formatVersion":1,"value":{"count":1}}' });
});

it('applies concurrent updates one after another', async () => {
  const { incrementCount, store } = createCounter();
  await store.loadState();

  await Promise.all([incrementCount(), incrementCount()]);

  expect(store.getState().count).toBe(2);
});

it('keeps its state when the write fails', async () => {
  const { controls, incrementCount, store } = createCounter();
  await store.loadState();
  controls.setDeviceState({ isStorageFull: true });

  await expect(incrementCount()).rejects.toThrow('storage is full');

  expect(store.getState().count).toBe(0);
});

it.each(['', '{"formatVersion":1,"val', 'null', '{"count":5}', '{"formatVersion":1,"value":7}'])(
  'moves the unreadable value %j to another key',
  async (storedText) => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { getStoredItems, store } = createCounter(storedText);

    await store.loadState();

    expect(getStoredItems()).toEqual({ 'unreadable.counter': storedText });
  },
);

it('refuses to load a value with a newer format version', async () => {
  await expect(createCounter(NEWER_VALUE).store.loadState()).rejects.toThrow(NewerFormatError);
});

it('never overwrites a value with a newer format version', async () => {
  const { getStoredItems, incrementCount, store } = createCounter(NEWER_VALUE);

  await Promise.allSettled([store.loadState(), incrementCount()]);

  expect(getStoredItems()).toEqual({ counter: NEWER_VALUE });
});
