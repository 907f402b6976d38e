import { getDocumentAsync } from 'expo-document-picker';
import type { UploadFile } from '../server/upload-form';

/** Any file may be picked, since phones label CSV in many ways and the server goes by content. */
export async function pickSpreadsheet(): Promise<UploadFile | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return (
    file && { uri: file.uri, name: file.name, type: file.mimeType || 'application/octet-stream' }
  );
}
