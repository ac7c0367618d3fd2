import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { groupEntriesByDay, type HistoryDay } from '../domain/history';
import {
  getDayTotalMs,
  getWeekStartMs,
  summariseWeek,
  type DayTotal,
} from '../domain/week-summary';
import type { HistoryState } from '../store/create-stores';
import { useServices } from './use-app-dependencies';
import { useHistoryEntries } from './use-history-entries';
import { useTodayStartMs } from './use-today-start-ms';

export interface HistoryWeek extends Pick<HistoryState, 'status' | 'isRestored'> {
  isHistoryEmpty: boolean;
  /** 0 for this week, -1 for the previous one. */
  weekOffset: number;
  weekStartMs: number;
  hasPreviousWeek: boolean;
  days: DayTotal[];
  /** When set, `totalMs` and `dayGroups` cover that day only. */
  selectedDayMs: number | null;
  totalMs: number;
  dayGroups: HistoryDay[];
  showWeek: (weekOffset: number) => Promise<void>;
  toggleDay: (dayStartMs: number) => void;
}

export function useHistoryWeek(): HistoryWeek {
  const { history, stores } = useServices();
  const { status, isRestored, hasOlderEntries } = useStore(stores.history);
  const entries = useHistoryEntries();
  const todayStartMs = useTodayStartMs();
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedDayMs, setSelectedDayMs] = useState<number | null>(null);

  const weekStartMs = getWeekStartMs(todayStartMs, weekOffset);
  const summary = useMemo(() => summariseWeek(entries, weekStartMs), [entries, weekStartMs]);

  async function showWeek(nextWeekOffset: number): Promise<void> {
    await history.loadSince(getWeekStartMs(todayStartMs, nextWeekOffset));
    setWeekOffset(nextWeekOffset);
    setSelectedDayMs(null);
  }

  return {
    status,
    isRestored,
    isHistoryEmpty: entries.length === 0 && !hasOlderEntries,
    weekOffset,
    weekStartMs,
    hasPreviousWeek: hasOlderEntries || entries.some((entry) => entry.startedAtMs < weekStartMs),
    days: summary.days,
    selectedDayMs,
    totalMs: selectedDayMs === null ? summary.totalMs : getDayTotalMs(entries, selectedDayMs),
    dayGroups: groupEntriesByDay(summary.entries).filter(
      (group) => selectedDayMs === null || group.dayStartMs === selectedDayMs,
    ),
    showWeek,
    toggleDay: (dayStartMs) => setSelectedDayMs(dayStartMs === selectedDayMs ? null : dayStartMs),
  };
}
