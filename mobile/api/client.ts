import { toFailure } from '@/lib/server/failure';
import { API_URL } from '@/lib/server/server-url';
import { uploadForm, type UploadFile } from '@/lib/server/upload-form';
import { setReachable } from '@/store/connection';
import { expireSession, noteAccountDeleted, useSessionStore } from '@/store/session';
import { createTransport, type Request } from './transport';

const transport = createTransport(API_URL);

/** A write that has not been sent. `answer` is never set: it only carries the answer's type. */
export interface WriteRequest<Answer = void> extends Request {
  answer?: Answer;
}

/** Sends a request as the signed-in person, and notes what the outcome says of the connection. */
export async function send<Answer>(request: WriteRequest<Answer>): Promise<Answer> {
  const { token = useSessionStore.getState().token } = request;
  try {
    const answer = await transport<Answer>({ ...request, token });
    setReachable(true);
    return answer;
  } catch (error) {
    const { code, message, details } = toFailure(error);
    setReachable(code !== 'offline');
    if (details?.accountDeleted && token === useSessionStore.getState().token) noteAccountDeleted();
    else if (code === 'unauthenticated' && token)
      await expireSession(token, details?.suspended ? message : undefined);
    throw error;
  }
}

type UploadOptions = Pick<Request, 'params' | 'onProgress' | 'timeout'>;

/** Paths are below `/api/v1`. Each call gives the answer's body, or throws an `ApiFailure`. */
export const api = {
  get: <Answer>(path: string, params?: object): Promise<Answer> =>
    send({ method: 'GET', path, params }),

  text: (path: string, params?: object): Promise<string> =>
    send({ method: 'GET', path, params, isDownload: true }),

  bytes: (path: string): Promise<ArrayBuffer> =>
    send({ method: 'GET', path, isDownload: true, responseType: 'arraybuffer' }),
};

const by =
  (method: Request['method']) =>
  <Answer = void>(path: string, body?: object): WriteRequest<Answer> => ({ method, path, body });

/** These only describe a write. `useWrite` sends it, with its key and what was shown. */
export const write = {
  post: by('POST'),
  put: by('PUT'),
  patch: by('PATCH'),
  delete: by('DELETE'),
  upload: async <Answer>(
    path: string,
    file: UploadFile,
    options?: UploadOptions,
  ): Promise<WriteRequest<Answer>> => ({
    method: 'POST',
    path,
    body: await uploadForm(file),
    ...options,
  }),
};
