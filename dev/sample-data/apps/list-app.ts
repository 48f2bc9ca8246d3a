import type { SimulatedApp } from '../../stand-ins/phone/display/types';

type AppIdentity = Pick<SimulatedApp, 'packageName' | 'label' | 'color' | 'glyph'>;

/** An app with a list of `[label, detail]` rows, each of which opens a page of its own. */
export function createListApp(
  identity: AppIdentity,
  rows: [label: string, detail: string][] = [],
): SimulatedApp {
  let openRow: (typeof rows)[number] | null = null;
  const savedLabels = new Set<string>();

  function getRowPage([label, detail]: (typeof rows)[number]): ReturnType<SimulatedApp['getPage']> {
    const isChecked = savedLabels.has(label);
    const onClick = () => (isChecked ? savedLabels.delete(label) : savedLabels.add(label));
    return {
      title: label,
      widgets: [
        { id: 'detail', role: 'text', label: detail },
        { id: 'saved', role: 'switch', label: 'Save for later', isChecked, onClick },
      ],
    };
  }

  return {
    ...identity,
    getPage: () =>
      openRow
        ? getRowPage(openRow)
        : {
            title: identity.label,
            widgets: rows.map((row) => ({
              id: row[0],
              role: 'row',
              label: row[0],
              detail: row[1],
              onClick: () => (openRow = row),
            })),
          },
    goBack() {
      const wasOpen = openRow !== null;
      openRow = null;
      return wasOpen;
    },
  };
}
