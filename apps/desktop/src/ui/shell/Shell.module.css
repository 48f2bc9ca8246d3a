.shell {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(270px, 24vw, 340px) minmax(0, 1fr);
  min-height: 0;
  background: var(--color-bar);
}
.sidebar,
.content,
.sections,
.page {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 0;
}
.brand {
  display: flex;
  flex: none;
  align-items: center;
  height: 56px;
  padding: 0 var(--space-md) 0 var(--space-lg);
}
.sections {
  flex: 1;
  gap: var(--space-md);
  overflow: hidden auto;
  /* Keeps the focused control clear of a section that sticks to the bottom. */
  scroll-padding-bottom: 72px;
}
.content {
  container: content / inline-size;
}
.page {
  flex: 1;
  overflow: hidden;
}
.framedPage {
  composes: page;
  border-color: var(--color-hairline);
  border-width: 1px 0 0 1px;
  border-top-left-radius: var(--radius-lg);
  background: var(--color-page);
  outline: none;
}
.framedPage > * {
  animation: fade-in var(--motion-quick);
}
@keyframes fade-in {
  from {
    opacity: 0;
  }
}
.skip {
  position: absolute;
  top: 10px;
  left: var(--space-md);
  z-index: 1;
}
.skip:not(:focus) {
  translate: 0 -60px;
}
