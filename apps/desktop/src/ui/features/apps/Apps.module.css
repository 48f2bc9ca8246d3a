.search {
  flex: none;
  width: clamp(180px, 30%, 280px);
}
.sections {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-height: 0;
  padding: var(--space-sm) var(--space-lg) var(--space-xl);
  overflow-y: auto;
}
.section {
  display: grid;
  gap: var(--space-sm);
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(108px, 1fr));
  gap: var(--space-xs);
}
.tile {
  position: relative;
}
.launchButton {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  height: 100%;
  padding: var(--space-lg) var(--space-xs) var(--space-md);
  border-radius: var(--radius-lg);
  font: var(--font-caption);
  outline-offset: -2px;
  transition: background var(--motion-quick);
}
.tile:hover > .launchButton {
  background: var(--color-pressed);
}
.launchButton:active {
  opacity: 0.74;
}
.launchButton > bdi {
  display: -webkit-box;
  overflow: hidden;
  text-align: center;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.pinButton {
  position: absolute;
  top: 0;
  right: 0;
}
@media (hover: hover) {
  .tile:not(:hover, :focus-within) > .pinButton {
    opacity: 0;
  }
}
