import { api } from '../../api';
import { showToast } from '../../components';

export async function sendClipboard(pairingId: string): Promise<void> {
  const { type } = await api.clipboard.send.mutate({ pairingId });
  showToast(`${type === 'text' ? 'Text' : 'Image'} copied to your phone`);
}
