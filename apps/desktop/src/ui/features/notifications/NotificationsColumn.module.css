.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 220px;
  outline: none;
}
.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: 30px;
  margin-bottom: var(--space-xs);
  padding-inline: var(--space-lg) var(--space-md);
}
.header > h2 {
  font: var(--font-strong);
}
.clearAll {
  margin-left: auto;
}
.groups {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-sm);
  min-height: 0;
  padding: 0 var(--space-md) var(--space-md);
  overflow: hidden auto;
}
.note {
  padding-inline: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
/* A short window leaves too little height for a list of its own, so the whole sidebar scrolls. */
@media (height < 720px) {
  .column {
    flex: 1 0 auto;
    min-height: 0;
  }
  .groups {
    flex: none;
    overflow: visible;
  }
}
