@layer components {
  .avatar {
    position: relative;
    display: inline-grid;
    flex: none;
    place-items: center;
    width: var(--size);
    height: var(--size);
    overflow: hidden;
    border-radius: 50%;
    font-size: calc(var(--size) * 0.37);
    font-weight: 600;
    line-height: 1;
    white-space: nowrap;
    user-select: none;
  }
  .avatar[data-shape='square'] {
    border-radius: 26%;
  }
  .avatar > svg {
    font-size: calc(var(--size) * 0.48);
  }
  .avatar > img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}
