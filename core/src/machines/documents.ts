import type { Day, Instant } from '../common/days';
import { IsDay, IsFlag, IsId, IsText, PartialOf } from '../models';

export const MAX_DOCUMENTS = 100;
export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;

export interface MachineDocument {
  id: string;
  machineId: string;
  name: string;
  /** The last day on which it holds. */
  expiresOn: Day | null;
  /** Once it has expired, check-out needs a reason. */
  required: boolean;
  /** A later document has taken its place, so it no longer falls due. */
  renewed: boolean;
  mediaType: string;
  /** Takes the bearer token. */
  url: string;
  createdAt: Instant;
}

/** What a machine carries of each document that will expire. */
export interface Expiry extends Pick<MachineDocument, 'id' | 'name' | 'required'> {
  expiresOn: Day;
}

export class AddDocumentRequest {
  @IsText({ max: 120, whenMissing: 'Enter a name for the document.' })
  name!: string;

  @IsDay({ optional: true, nullable: true })
  expiresOn?: Day | null;

  @IsFlag({ optional: true })
  required?: boolean;

  /** The document of the same machine whose place this one takes. */
  @IsId({ optional: true })
  renewsId?: string;
}

export class UpdateDocumentRequest extends PartialOf(AddDocumentRequest, ['renewsId']) {}
