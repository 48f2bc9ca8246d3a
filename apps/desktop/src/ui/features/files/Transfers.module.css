.scroller {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--space-lg);
  grid-template-columns: minmax(0, 1fr);
  min-height: 0;
  padding: var(--space-lg);
  overflow-y: auto;
}

.scroller section {
  display: grid;
  gap: var(--space-sm);
  grid-template-columns: minmax(0, 1fr);
}

.banner {
  padding: var(--space-lg) var(--space-lg) 0;
}

.dropHint {
  display: flex;
  flex: 1;
  min-height: 0;
  margin: var(--space-lg);
  border: 1.5px dashed var(--color-outline);
  border-radius: var(--radius-lg);
}

.jobs {
  overflow: hidden;
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-lg);
  background: var(--color-card);
}

.job {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 68px;
}

.job + .job {
  border-top: 1px solid var(--color-hairline);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md);
}

.job [draggable='true'] {
  cursor: grab;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--tile-size, 44px);
  height: var(--tile-size, 44px);
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--color-raised);
  color: var(--color-accent);
  font-size: calc(var(--tile-size, 44px) / 2);
}

.tile img {
  width: var(--tile-size, 44px);
  height: var(--tile-size, 44px);
  object-fit: cover;
}

.texts {
  display: grid;
  flex: 1;
  gap: var(--space-xs);
  min-width: 0;
}

.name {
  font: var(--font-strong);
  text-align: left;
  overflow-wrap: anywhere;
}

.detail,
.cause {
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.detail {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-sm);
}

.cause {
  color: var(--tone);
}

.status {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  color: var(--tone);
  font-weight: 600;
}

.actions {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
}

.savedFiles {
  --tile-size: 32px;

  padding: 0 var(--space-md) var(--space-sm) 68px;
}

.savedFiles li {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding-block: var(--space-xs);
}

.savedFiles .name {
  flex: 1;
  padding-inline: var(--space-sm);
  font: var(--font-body);
}
