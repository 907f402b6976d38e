import { getDocumentAsync } from 'expo-document-picker';
import type { UploadFile } from '../server/upload-form';

export async function pickFile(type: string | string[]): Promise<UploadFile | undefined> {
  const [file] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return (
    file && { uri: file.uri, name: file.name, type: file.mimeType || 'application/octet-stream' }
  );
}
