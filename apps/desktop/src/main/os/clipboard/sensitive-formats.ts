/** A clip that offers one of these formats is a secret, whatever the format's value. */
const MARKER_FORMATS = [
  // Linux
  'x-kde-passwordManagerHint',
  // macOS (nspasteboard.org)
  'org.nspasteboard.ConcealedType',
  'org.nspasteboard.TransientType',
  'com.agilebits.onepassword',
  // Windows
  'ExcludeClipboardContentFromMonitorProcessing',
  'Clipboard Viewer Ignore',
];

/** Windows formats whose value is a DWORD, where 0 forbids keeping or synchronizing the clip. */
const PERMISSION_FORMATS = ['CanIncludeInClipboardHistory', 'CanUploadToCloudClipboard'];

/** Whether a password manager has marked the clip that offers `formats`. */
export async function hasSensitiveFormat(
  formats: string[],
  readFormat: (format: string) => Promise<Uint8Array>,
): Promise<boolean> {
  if (formats.some((format) => MARKER_FORMATS.includes(format))) return true;
  for (const format of formats.filter((name) => PERMISSION_FORMATS.includes(name))) {
    const value = await readFormat(format);
    if (value.subarray(0, 4).every((byte) => byte === 0)) return true;
  }
  return false;
}
