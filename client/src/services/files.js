import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const readFileText = (uri) => new File(uri).text();
export const readFileBytes = (uri) => new File(uri).bytes();

/** iOS prints no image from a file URI. */
export async function getPrintableImageUri(uri) {
  return `data:image/jpeg;base64,${await new File(uri).base64()}`;
}

/** Offers a file through the share sheet. `writeContent(appendBytes)` produces it in pieces. */
export async function saveFile(name, mimeType, writeContent) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}

export async function savePdf(name, html) {
  const pdf = new File((await printToFileAsync({ html })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await saveFile(name, 'application/pdf', (appendBytes) => appendBytes(bytes));
}
