.group {
  position: relative;
  flex: none;
  width: var(--group-size);
  height: var(--group-size);
}
.group > :first-child {
  position: absolute;
  top: 0;
  right: 0;
}
.group > :last-child {
  position: absolute;
  bottom: 0;
  left: 0;
  box-shadow: 0 0 0 2px var(--color-page);
}
