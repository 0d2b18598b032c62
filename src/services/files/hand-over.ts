import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { Clipboard } from 'react-native';
import Share from 'react-native-share';

// Android lets other apps read only the cache folder.
async function share(
  base64: string,
  fileName: string,
  type: string,
): Promise<void> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, base64, 'base64');
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}

export async function handOverFile(
  file: Blob,
  fileName: string,
): Promise<void> {
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
  const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
  await share(base64, fileName, file.type.replace(/;.*/, ''));
}

export function handOverPng(base64: string, fileName: string): Promise<void> {
  return share(base64, fileName, 'image/png');
}

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}
