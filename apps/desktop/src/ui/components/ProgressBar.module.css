@layer components {
  .track {
    width: 100%;
    height: 4px;
    overflow: hidden;
    border-radius: var(--radius-pill);
    background: var(--color-hairline);
  }
  .track > div {
    height: 100%;
    border-radius: inherit;
    background: var(--tone);
    transition: width var(--motion-transition);
  }
  .indeterminate {
    width: 30%;
    animation: slide 1.2s ease-in-out infinite;
  }
  @keyframes slide {
    from {
      translate: -100%;
    }
    to {
      translate: 340%;
    }
  }
}
