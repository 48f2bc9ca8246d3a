import { formatBytes } from '@nearside/design';
import { formatFileCount, getJobTitle, type SourceFile } from '@nearside/link/transfer';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/use-runtime';
import type { SharedItem } from '../../platform/share-intake';
import { getFileIcon, ItemPreview } from './ItemPreview';

/** Empty until the files are described, and when one cannot be: sending it reports the cause. */
function useSharedFiles(items: SharedItem[]): SourceFile[] {
  const { files } = useServices();
  const [result, setResult] = useState({ items, sources: [] as SourceFile[] });

  useEffect(() => {
    const descriptions = items.flatMap((item) =>
      item.type === 'file' ? files.describe(item.uri) : [],
    );
    Promise.all(descriptions).then(
      (sources) => setResult({ items, sources }),
      () => setResult({ items, sources: [] }),
    );
  }, [files, items]);
  return result.items === items ? result.sources : [];
}

export function SharedItemsPreview({ items }: { items: SharedItem[] }) {
  const sources = useSharedFiles(items);
  const [firstItem] = items;
  if (!firstItem) return null;
  if (firstItem.type === 'text') return <ItemPreview icon="text-outline" title={firstItem.text} />;

  const name = sources[0]?.path;
  const bytes = sources.reduce((sum, { size }) => sum + size, 0);
  return (
    <ItemPreview
      icon={items.length > 1 ? 'documents-outline' : getFileIcon(firstItem.mime)}
      title={name ? getJobTitle({ name, itemCount: items.length }) : formatFileCount(items.length)}
      detail={bytes > 0 ? formatBytes(bytes) : undefined}
    />
  );
}
