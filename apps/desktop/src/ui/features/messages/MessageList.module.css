/* Reversed, so that it starts at the newest message and stays put when earlier ones load. */
.scroller {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  overflow-y: auto;
  outline-offset: -2px;
}
.timeline {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  max-width: 900px;
  margin-inline: auto;
  padding: var(--space-sm) var(--space-lg) var(--space-md);
}
.earlier {
  align-self: center;
  margin-block: var(--space-sm);
}
.day {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin-block: var(--space-lg) var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.day::before,
.day::after {
  flex: 1;
  border-top: 1px solid var(--color-hairline);
  content: '';
}
