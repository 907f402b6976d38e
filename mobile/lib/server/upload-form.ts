export interface UploadFile {
  uri: string;
  name: string;
  type: string;
}

export async function uploadForm({ uri, name, type }: UploadFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams the file from its address; the DOM's types know only of blobs.
  form.append('file', { uri, name, type } as unknown as Blob);
  return form;
}
