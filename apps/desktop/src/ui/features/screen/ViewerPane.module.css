.outcome {
  display: flex;
  flex: 1;
}
.banner {
  margin: var(--space-lg) var(--space-lg) 0;
}
.waiting {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
}
.waiting > span {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
}
.introduction {
  display: grid;
  flex: 1;
  align-content: safe center;
  justify-items: center;
  min-height: 0;
  padding: 0 var(--space-xl) var(--space-xl);
  overflow-y: auto;
}
.help {
  width: min(100%, 560px);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-lg);
  background: var(--color-card);
}
