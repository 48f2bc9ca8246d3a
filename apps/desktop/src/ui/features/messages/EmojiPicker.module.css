.grid {
  display: grid;
}
.grid > button {
  width: 36px;
  height: 36px;
  border-radius: var(--radius-sm);
  font-size: 20px;
  outline-offset: -2px;
}
.grid > button:hover {
  background: var(--color-pressed);
}
