.frame :global(.ReactCrop) {
  --rc-drag-handle-size: 14px;
  --rc-drag-handle-bg-colour: var(--color-accent);
  --rc-border-color: var(--color-page);
  --rc-focus-color: var(--color-text);
  display: block;
}
.frame :global(.ReactCrop__drag-handle) {
  border-width: 2px;
  border-radius: var(--radius-pill);
}
.frame canvas {
  display: block;
  width: 100%;
}
.drawing {
  cursor: crosshair;
  touch-action: none;
}
.tools {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 76px;
}
.divider {
  height: 24px;
  margin-inline: var(--space-xs);
  border-left: 1px solid var(--color-hairline);
}
.mirrored svg {
  scale: -1 1;
}
.action[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}
.swatches {
  display: flex;
  gap: 10px;
  margin-right: var(--space-md);
}
.swatches > input {
  width: 24px;
  height: 24px;
  margin: 0;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-pill);
  outline-offset: 5px;
  appearance: none;
  cursor: pointer;
}
.swatches > input:checked {
  box-shadow:
    0 0 0 2px var(--color-page),
    0 0 0 4px var(--color-accent);
}
