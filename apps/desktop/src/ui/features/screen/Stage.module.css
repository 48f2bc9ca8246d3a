.stage {
  --toolbar-space: 60px;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  min-height: 0;
  padding: var(--space-md);
  background: var(--color-page);
}
.area {
  container-type: size;
  display: flex;
  flex: 1;
  flex-direction: row-reverse;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  min-height: 0;
}
.screen {
  position: relative;
  flex: none;
  width: min(100cqw - var(--toolbar-space), 100cqh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio);
  overflow: hidden;
  border-radius: var(--radius-lg);
  box-shadow:
    0 0 0 1px var(--color-hairline),
    var(--shadow-overlay);
}
.screen:has(.textInput:focus) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
.canvas,
.surface {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.surface {
  touch-action: none;
  user-select: none;
}
/* Visible only while an input method composes, which also positions its candidate list. */
.textInput {
  position: absolute;
  inset: auto var(--space-lg) var(--space-xxl);
  width: calc(100% - 2 * var(--space-lg));
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-md);
  background: var(--color-raised);
  color: var(--color-text);
  font: var(--font-lead);
  opacity: 0;
  pointer-events: none;
  resize: none;
}
.textInput[data-composing] {
  opacity: 1;
}
.toolbar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  max-height: 100cqh;
  padding: 5px;
  overflow-y: auto;
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-lg);
  background: var(--color-bar);
  scrollbar-width: none;
}
.toolbar > hr {
  flex: none;
  margin: var(--space-xs);
  border: 0;
  border-top: 1px solid var(--color-hairline);
}
.notice {
  flex: none;
  align-self: center;
  max-width: 620px;
}
