.composer {
  flex: none;
  width: 100%;
  max-width: 900px;
  margin-inline: auto;
  padding: 0 var(--space-lg) var(--space-lg);
}
.box {
  border: 1px solid var(--color-outline);
  border-radius: 18px;
  background: var(--color-card);
}
.box:has(textarea:focus) {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}
.box > textarea {
  display: block;
  width: 100%;
  max-height: calc(8lh + 16px);
  padding: var(--space-md) var(--space-lg) var(--space-xs);
  outline: none;
  background: none;
  field-sizing: content;
  resize: none;
}
.toolbar {
  display: flex;
  align-items: center;
  gap: 2px;
  padding: 0 var(--space-sm) var(--space-sm) 6px;
}
.hint {
  flex: 1;
  padding-inline: var(--space-sm);
  color: var(--tone);
  font-size: var(--text-label);
  font-variant-numeric: tabular-nums;
  text-align: end;
}
.send {
  border-radius: var(--radius-pill);
}
.pictures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-lg) 0;
}
.pictures > li {
  position: relative;
}
.pictures img {
  display: block;
  width: 72px;
  height: 72px;
  border-radius: var(--radius-md);
  object-fit: cover;
}
.pictures button {
  position: absolute;
  top: -10px;
  right: -10px;
  border-radius: var(--radius-pill);
}
