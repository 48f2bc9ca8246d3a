.keypad {
  display: grid;
  grid-auto-rows: clamp(44px, 7.5vh, 60px);
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
  width: 100%;
}
.key {
  display: grid;
  place-content: center;
  justify-items: center;
  border: 1px solid var(--color-hairline);
  border-radius: 14px;
  background: var(--color-card);
  font-size: 22px;
  font-weight: 500;
  line-height: 24px;
  transition: background-color var(--motion-quick);
}
.key:hover {
  background: var(--color-raised);
}
.key:active {
  background: var(--color-accent-soft);
}
.key > small {
  height: 16px;
  color: var(--color-text-secondary);
  font: var(--font-label);
  letter-spacing: 0.08em;
}
