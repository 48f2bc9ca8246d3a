.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: radial-gradient(
    60% 75% at 55% 50%,
    color-mix(in srgb, var(--color-accent) 11%, transparent),
    transparent
  );
}
.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: 56px;
  padding: 0 var(--space-md) 0 var(--space-lg);
}
.main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}
