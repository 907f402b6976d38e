import type { UploadFile } from '../server/upload-form';
import { pickFile } from './pick-file';

/** Any file may be picked, since phones label CSV in many ways and the server goes by content. */
export const pickSpreadsheet = (): Promise<UploadFile | undefined> => pickFile('*/*');
