.scroller {
  flex: 1;
  min-height: 0;
  padding: 0 var(--space-sm) var(--space-lg) var(--space-lg);
  overflow-y: scroll;
  scrollbar-gutter: stable;
  user-select: none;
}
.grid {
  position: relative;
}
.row {
  position: absolute;
  display: grid;
  width: 100%;
}
.day {
  display: flex;
  grid-column: 1 / -1;
  align-items: baseline;
  align-self: end;
  gap: var(--space-sm);
}
.day > h3 {
  font: var(--font-strong);
}
.day > span {
  color: var(--color-text-tertiary);
  font: var(--font-caption);
}
.day > button {
  margin-left: auto;
  opacity: 0;
}
.day:hover > button,
.grid[data-selecting='true'] .day > button {
  opacity: 1;
}
.tile {
  position: relative;
  border-radius: var(--radius-sm);
  outline-offset: 1px;
  scroll-margin-block: 48px var(--space-lg);
  cursor: pointer;
}
.tile:hover img {
  filter: brightness(0.92);
}
.tile[aria-selected='true'] {
  background: var(--color-accent-soft);
  box-shadow: inset 0 0 0 2px var(--color-accent);
}
.tile[aria-selected='true'] > [data-status] {
  scale: 0.88;
}
.checkTarget {
  position: absolute;
  padding: var(--space-sm);
  opacity: 0;
  transition: opacity var(--motion-quick);
}
.tile:is(:hover, :focus-visible) > .checkTarget,
.grid[data-selecting='true'] .checkTarget {
  opacity: 1;
}
.checkTarget > svg {
  display: block;
  width: 24px;
  height: 24px;
  padding: 2px;
  border: 2px solid var(--color-card);
  border-radius: var(--radius-pill);
  background: color-mix(in srgb, var(--color-text) 35%, transparent);
  color: transparent;
}
.checkTarget > svg path {
  stroke-width: 64px;
}
.checkTarget:hover > svg {
  color: var(--color-card);
}
.tile[aria-selected='true'] > .checkTarget > svg {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.skeleton {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
  grid-auto-rows: max-content;
  gap: var(--space-xs);
  padding: 48px var(--space-lg) 0;
  overflow: hidden;
  mask-image: linear-gradient(var(--color-page), transparent);
}
.skeleton > span {
  aspect-ratio: 1;
  border-radius: var(--radius-sm);
  background: var(--color-raised);
}
