.lightbox {
  width: 100vw;
  max-width: none;
  height: 100vh;
  max-height: none;
  border: 0;
  border-radius: 0;
  background: var(--color-page);
}
.bar {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 64px;
  padding: 0 var(--space-lg);
}
.titles {
  flex: 1;
  min-width: 0;
}
.titles > h2 {
  font: var(--font-strong);
}
.titles > p {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.banner {
  margin: 0 var(--space-lg) var(--space-md);
}
.stage {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 0;
  outline: none;
  container-type: size;
  user-select: none;
}
.image {
  width: calc(100cqw - 152px);
  height: 100cqh;
  object-fit: contain;
}
.spinner {
  position: absolute;
  font-size: 28px;
}
.notice {
  position: absolute;
  bottom: var(--space-lg);
  max-width: 560px;
  border-radius: var(--radius-md);
  background: var(--color-card);
  box-shadow: var(--shadow-overlay);
}
.arrow {
  position: absolute;
  border-radius: var(--radius-pill);
}
.arrow[aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}
.previous {
  left: var(--space-lg);
}
.next {
  right: var(--space-lg);
}
.footer {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: var(--space-md);
  min-height: 76px;
  padding: 0 var(--space-lg);
}
.position {
  color: var(--color-text-secondary);
  font: var(--font-mono);
}
.position:last-child {
  text-align: end;
}
.filmstrip {
  display: flex;
  gap: 6px;
}
.filmstrip > span {
  position: relative;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-sm);
  opacity: 0.6;
  cursor: pointer;
  transition: opacity var(--motion-quick);
}
.filmstrip > span:is(:hover, [data-current='true']) {
  opacity: 1;
}
.filmstrip > span[data-current='true'] {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
