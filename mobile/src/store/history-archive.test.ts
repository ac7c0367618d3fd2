import { createTestApp } from '../../../dev/test-app/create-test-app';
import { buildHistoryEntry } from '../domain/testing/factories';
import {
  createHistoryArchive,
  getMonth,
  MAX_ENTRIES_PER_MONTH,
  MAX_STORED_MONTH_COUNT,
} from './history-archive';

const ENTRY = buildHistoryEntry('2027-01-11T09:00', '2027-01-11T10:00');

/** Holds January 2026 to January 2027 for the member `maya`. */
async function createFullArchive() {
  const archive = createHistoryArchive(createTestApp().adapters.storage);
  for (let monthIndex = 0; monthIndex < MAX_STORED_MONTH_COUNT; monthIndex += 1) {
    await archive.writeMonth('maya', getMonth(Date.UTC(2026, monthIndex)), [ENTRY]);
  }
  return archive;
}

it('evicts the oldest month beyond the limit', async () => {
  const archive = await createFullArchive();

  await archive.writeMonth('maya', '2027-02', [ENTRY]);

  expect((await archive.listMonths('maya')).at(-1)).toBe('2026-02');
});

it("evicts another member's month before the writing member's older one", async () => {
  const archive = await createFullArchive();

  await archive.writeMonth('noah', '2025-01', [ENTRY]);

  expect(await archive.listMonths('noah')).toEqual(['2025-01']);
  expect(await archive.listMonths('maya')).toHaveLength(MAX_STORED_MONTH_COUNT - 1);
});

it('limits the number of entries in a month', async () => {
  const archive = await createFullArchive();

  await archive.writeMonth('maya', '2027-01', Array(MAX_ENTRIES_PER_MONTH + 1).fill(ENTRY));

  expect(await archive.readMonth('maya', '2027-01')).toHaveLength(MAX_ENTRIES_PER_MONTH);
});
