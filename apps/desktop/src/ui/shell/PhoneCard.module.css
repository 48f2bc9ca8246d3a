.card {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  margin-inline: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-lg);
  background: radial-gradient(130% 120% at 0 0, var(--color-accent-soft), transparent 70%)
    var(--color-card);
}
.identity {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-left: 2px;
}
.identity > svg {
  width: clamp(44px, min(4.3vw, 7vh), 54px);
  height: auto;
}
.text {
  flex: 1;
  min-width: 0;
}
.name {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: calc(100% + 6px);
  margin-left: -6px;
  padding: 2px 6px;
  border-radius: var(--radius-sm);
  outline-offset: 0;
  font-size: 17px;
  font-weight: 650;
  line-height: 22px;
  letter-spacing: -0.015em;
  text-align: start;
  overflow-wrap: anywhere;
  transition: background-color var(--motion-quick);
}
.name > bdi {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.name:hover {
  background: var(--color-pressed);
}
.name > svg {
  color: var(--color-text-secondary);
  font-size: 14px;
}
.status {
  color: var(--tone);
  font: var(--font-label);
}
.lastSeen {
  margin-top: 2px;
  color: var(--color-text-secondary);
  font: var(--font-label);
  font-weight: 400;
}
.details {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-top: var(--space-sm);
}
.details > * {
  padding-inline: 7px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.details:empty,
.actions:empty {
  display: none;
}
@media (height < 720px) {
  .card {
    gap: var(--space-sm);
    padding-block: var(--space-sm) 10px;
  }
  .details {
    margin-top: var(--space-xs);
  }
}
