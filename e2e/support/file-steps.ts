import type { Page } from '@playwright/test';
import type { PreviewPhone } from './preview-phone';

/** Dispatches a drag event that carries one text file to the desktop window. */
export function dispatchFileDrag(
  page: Page,
  type: 'dragover' | 'drop',
  name: string,
  text: string,
): Promise<void> {
  return page.evaluate(
    (drag) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([drag.text], drag.name));
      document.body.dispatchEvent(
        new DragEvent(drag.type, { dataTransfer, bubbles: true, cancelable: true }),
      );
    },
    { type, name, text },
  );
}

export async function dropFile(page: Page, name: string, text: string): Promise<void> {
  await dispatchFileDrag(page, 'dragover', name, text);
  await dispatchFileDrag(page, 'drop', name, text);
}

/** Shares a text file with Nearside, as another app does through Android's share sheet. */
export async function shareFile(
  previewPhone: PreviewPhone,
  name: string,
  text: string,
): Promise<void> {
  await previewPhone.evaluate(
    async ({ phone }, file) => {
      const mime = 'text/plain';
      const uri = await phone.files.addFile(
        `Documents/${file.name}`,
        new TextEncoder().encode(file.text),
        { mime },
      );
      phone.shareIntake.share([{ type: 'file', uri, mime }]);
    },
    { name, text },
  );
  await previewPhone.open('/expo-sharing');
}
