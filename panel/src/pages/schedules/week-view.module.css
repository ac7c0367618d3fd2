.week {
  --hour-height: 4rem;
  --header-height: 2.25rem;
  display: grid;
  grid-template-columns: auto repeat(7, minmax(0, 1fr));
}

.hourAxis {
  display: grid;
  grid-auto-rows: var(--hour-height);
  margin: calc(var(--header-height) - 0.55rem) var(--mantine-spacing-xs) 0 0;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  text-align: end;
}

.dayName {
  height: var(--header-height);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}

.dayColumn {
  position: relative;
  height: calc(var(--hour-count) * var(--hour-height) + 1px);
  background: linear-gradient(var(--color-border) 1px, transparent 1px) 0 0 / 100%
    var(--hour-height);
}

.slot {
  position: absolute;
  top: calc((var(--start-minute) / 60 - var(--first-hour)) * var(--hour-height) + 1px);
  inset-inline: 4%;
  height: calc(var(--duration-minutes) / 60 * var(--hour-height) - 2px);
  min-height: 0.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary-muted);
  color: var(--color-primary);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.3;
  text-align: center;
  white-space: nowrap;
  container-type: size;

  &:hover {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.startTime,
.endTime {
  display: none;
}

/* A slot shows as much of its text as fits; the list beside the week has all of it. */
@container (width >= 3.5rem) and (height >= 1rem) {
  .startTime {
    display: block;
    font-weight: 700;
  }
}

@container (width >= 4.25rem) and (height >= 2.25rem) {
  .endTime {
    display: block;
  }
}
