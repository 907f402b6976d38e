import { toFailure } from '@/lib/server/failure';
import { API_URL } from '@/lib/server/server-url';
import { uploadForm, type UploadFile } from '@/lib/server/upload-form';
import { setReachable } from '@/store/connection';
import { expireSession, useSessionStore } from '@/store/session';
import { withRequestKey } from './request-keys';
import { createTransport, type Request } from './transport';

const transport = createTransport(API_URL);

/** Sends a request as the signed-in person, and notes what the outcome says of the connection. */
export async function send<Answer>(request: Request): Promise<Answer> {
  const { token = useSessionStore.getState().token } = request;
  try {
    const answer = await transport<Answer>({ ...request, token });
    setReachable(true);
    return answer;
  } catch (error) {
    const { code } = toFailure(error);
    setReachable(code !== 'offline');
    if (code === 'unauthenticated' && token) await expireSession(token);
    throw error;
  }
}

// A key is filed under a hash of its request, and a password could be guessed from its hash.
const holdsPassword = (body: unknown): boolean =>
  Object.keys(body ?? {}).some((field) => /password/i.test(field));

function write<Answer>(request: Request, content = request.body): Promise<Answer> {
  const { me, token } = useSessionStore.getState();
  if (!me || !token || holdsPassword(request.body)) return send(request);
  const { method, path, params } = request;
  return withRequestKey(me.user.id, [method, path, params, content], (key) =>
    send({ ...request, token, key }),
  );
}

type UploadOptions = Pick<Request, 'params' | 'onProgress' | 'timeout'>;

/** Paths are below `/api/v1`. Each call gives the answer's body, or throws an `ApiFailure`. */
export const api = {
  get: <Answer>(path: string, params?: object): Promise<Answer> =>
    send({ method: 'GET', path, params }),

  text: (path: string, params?: object): Promise<string> =>
    send({ method: 'GET', path, params, isDownload: true }),

  post: <Answer = void>(path: string, body?: object): Promise<Answer> =>
    write({ method: 'POST', path, body }),

  put: <Answer = void>(path: string, body?: object): Promise<Answer> =>
    write({ method: 'PUT', path, body }),

  patch: <Answer = void>(path: string, body?: object): Promise<Answer> =>
    write({ method: 'PATCH', path, body }),

  delete: <Answer = void>(path: string): Promise<Answer> => write({ method: 'DELETE', path }),

  upload: async <Answer>(
    path: string,
    file: UploadFile,
    options?: UploadOptions,
  ): Promise<Answer> =>
    write({ method: 'POST', path, body: await uploadForm(file), ...options }, file.uri),
};
