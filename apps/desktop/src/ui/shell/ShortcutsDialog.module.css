.groups {
  display: grid;
  gap: var(--space-xl);
  padding-top: var(--space-sm);
  outline: none;
}
.shortcuts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: var(--space-xxl);
  margin-top: var(--space-xs);
}
.shortcuts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding-block: 7px;
  border-bottom: 1px solid var(--color-hairline);
}
.shortcuts dd {
  display: flex;
}
