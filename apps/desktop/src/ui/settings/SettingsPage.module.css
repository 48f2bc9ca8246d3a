.scroller {
  position: relative;
  flex: 1;
  overflow-y: auto;
}
.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xl);
  max-width: 760px;
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-xl) 48px;
}
.title {
  font: var(--font-headline);
  letter-spacing: -0.02em;
}
