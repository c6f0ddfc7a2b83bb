import { assertImportSize } from '@roamfold/domain/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { readFileText } from './files';

/** Resolves to the text, or null when cancelled. Any type is offered, as phones mislabel .ics. */
export async function pickTextFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  assertImportSize(assets[0].size ?? 0);
  return readFileText(assets[0].uri);
}
