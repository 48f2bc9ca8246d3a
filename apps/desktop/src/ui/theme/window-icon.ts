import { MARK, PALETTES } from '@nearside/design';

/** Sets the mark as the icon of the window and of its taskbar entry. */
export function applyWindowIcon() {
  const { raised, text, accent } = PALETTES.dark;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="22" fill="${raised}" />
    <svg x="14" y="14" width="72" height="72" viewBox="${MARK.viewBox}">
      <path d="${MARK.archPath}" fill="${text}" />
      <path d="${MARK.phonePath}" fill="${accent}" />
    </svg>
  </svg>`;
  document
    .querySelector('link[rel="icon"]')
    ?.setAttribute('href', `data:image/svg+xml,${encodeURIComponent(svg)}`);
}
