.list {
  flex: 1;
  min-height: 0;
  padding: 0 var(--space-sm) var(--space-sm);
  overflow-y: auto;
  outline-offset: -2px;
}
.rows {
  position: relative;
}
.row {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  gap: 10px;
  padding-inline: var(--space-sm);
  border-radius: 12px;
  cursor: pointer;
  user-select: none;
  transition: background var(--motion-quick);
}
.row:hover {
  background: var(--color-pressed);
}
.row[aria-selected='true'] {
  background: var(--color-accent-soft);
}
/* The tints of a hovered and a selected row are alike, so the selection also has a marker. */
.row[aria-selected='true']::before {
  content: '';
  position: absolute;
  inset: 22px auto 22px 0;
  width: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
}
.list:focus-visible:has(.row[aria-selected='true']) {
  outline: none;
}
.list:focus-visible .row[aria-selected='true'] {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}
