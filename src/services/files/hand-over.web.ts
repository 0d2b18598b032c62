/** Long enough for the browser to have started the download. */
const LINK_LIFETIME_MS = 60_000;

export async function handOverFile(
  file: Blob,
  fileName: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

/** The share sheet on a touch screen that has one; a download at a desk. */
export async function handOverPng(
  base64: string,
  fileName: string,
): Promise<void> {
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  const file = new File([bytes], fileName, { type: 'image/png' });
  const isTouchScreen = matchMedia('(pointer: coarse)').matches;
  if (!isTouchScreen || !navigator.canShare?.({ files: [file] })) {
    return handOverFile(file, fileName);
  }
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}

export function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}
