.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  min-height: 64px;
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--color-hairline);
}
.titles {
  flex: 1;
  min-width: 0;
}
.titles > h2 {
  display: flex;
  font: var(--font-lead);
  font-weight: 600;
}
.titles > p {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.notice {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: 20px var(--space-lg);
  border-top: 1px solid var(--color-hairline);
  color: var(--color-text-secondary);
}
