.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(76px, 1fr));
  align-items: start;
  gap: 12px 0;
}

.app {
  display: grid;
  justify-items: center;
  gap: 6px;
  font-size: 12px;
  line-height: 1.15;
}

.icon {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  transition: scale 120ms;
}

.app:hover .icon {
  scale: 1.06;
}

.app:active .icon {
  scale: 0.94;
}
