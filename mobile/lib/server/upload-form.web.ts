import type { UploadFile } from './upload-form';

export async function uploadForm({ uri, name }: UploadFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
