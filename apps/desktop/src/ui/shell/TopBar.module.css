.bar {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  height: 56px;
  padding: 0 var(--space-md) 0 var(--space-sm);
}
.tabs {
  display: flex;
  flex: 1;
  align-items: center;
  align-self: stretch;
  gap: 2px;
  min-width: 0;
  overflow-x: auto;
}
.control {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: 36px;
  border-radius: var(--radius-md);
  outline-offset: -2px;
  color: var(--color-text-secondary);
  text-decoration: none;
  transition:
    background-color var(--motion-quick),
    color var(--motion-quick);
}
.control > svg {
  font-size: 18px;
}
.control:hover {
  background: var(--color-pressed);
  color: var(--color-text);
}
.tab {
  composes: control;
  padding: 0 var(--space-md);
  font-weight: 500;
}
.tab::after {
  content: '';
  position: absolute;
  inset: auto var(--space-md) -10px;
  height: 3px;
  border-radius: 3px 3px 0 0;
  background: var(--color-accent);
  scale: 0 1;
  transition: scale var(--motion-transition);
}
.tab[aria-current] {
  color: var(--color-text);
}
.tab[aria-current]::after {
  scale: 1;
}
.tab[aria-current] > svg {
  color: var(--color-accent);
}
.badge {
  display: flex;
}
.badge > * {
  min-height: 18px;
  padding-inline: 5px;
  line-height: 18px;
}
.badge:empty {
  display: none;
}
.search {
  composes: control;
  width: clamp(170px, 19cqw, 260px);
  padding: 0 var(--space-sm) 0 10px;
  background: var(--color-page);
  box-shadow: inset 0 0 0 1px var(--color-hairline);
}
.search > span {
  display: flex;
  flex: 1;
  justify-content: space-between;
}
.settings {
  composes: control;
  justify-content: center;
  width: 36px;
}
.settings[aria-current] {
  background: var(--color-raised);
  color: var(--color-accent);
}

@container content (width < 1130px) {
  .search {
    justify-content: center;
    width: 36px;
    padding: 0;
    background: none;
    box-shadow: none;
  }
  .search > span {
    display: none;
  }
}
@container content (width < 950px) {
  .tab {
    gap: 6px;
    padding: 0 10px;
  }
  .tab::after {
    inset-inline: 10px;
  }
  .tab > svg {
    display: none;
  }
}
/* Badges move above their labels, so that all tabs fit however many badges show. */
@container content (width < 790px) {
  .badge {
    position: absolute;
    top: -6px;
    right: -5px;
  }
}
