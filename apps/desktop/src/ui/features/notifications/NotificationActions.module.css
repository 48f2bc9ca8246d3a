.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.action {
  grid-template-columns: minmax(0, 1fr);
  max-width: 100%;
}
.action > span {
  max-width: 100%;
}
.reply {
  display: flex;
  align-items: flex-start;
  gap: var(--space-xs);
  width: 100%;
}
.reply > button {
  margin-top: 3px;
}
.reply > button:last-child {
  margin-right: -8px;
}
.field {
  flex: 1;
  min-width: 0;
  margin-right: 2px;
}
