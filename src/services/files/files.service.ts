import type { CallOf, Route } from '../../../core/contract/route';
import { fetchFile } from '../api';
import { handOverFile, handOverPng } from './hand-over';

/** Names come from what people typed, and must be safe as a path and in a file URL. */
function safeName(fileName: string): string {
  return fileName.replace(/[^\p{L}\p{N}._]+/gu, '-');
}

/** Downloads a route's file in a browser, and offers the share sheet on a phone. */
export async function saveServerFile<R extends Route>(
  route: R,
  call: CallOf<R>,
  fileName: string,
): Promise<void> {
  await handOverFile(await fetchFile(route, call), safeName(fileName));
}

export function sharePng(base64: string, fileName: string): Promise<void> {
  return handOverPng(base64, safeName(fileName));
}
