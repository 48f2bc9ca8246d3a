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
  gap: var(--space-md);
  padding-inline: 10px;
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
.list:focus-visible:has(.row[aria-selected='true']) {
  outline: none;
}
.list:focus-visible .row[aria-selected='true'] {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}
