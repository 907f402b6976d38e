import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { isDay, LINK_CLOSED, LINK_SCRIPT, refusalPage, sharedPage } from '@rigyard/core';
import { Router, type NextFunction, type Request, type Response } from 'express';
import { logFailure, toApiError } from '../common/http/error.filter';
import { SharedService } from './shared.service';

/** Bundled by the build, from scripts/link-page.ts. */
const SCRIPT = join(__dirname, '../../data/page', LINK_SCRIPT);

const compress = promisify(gzip);

async function send(response: Response, type: string, text: string): Promise<void> {
  response.type(type).vary('Accept-Encoding').set('X-Robots-Tag', 'noindex, nofollow');
  if (!response.req.acceptsEncodings('gzip')) return void response.send(text);
  response.set('Content-Encoding', 'gzip').send(await compress(text));
}

const refuse = (response: Response, status: number, message: string): Promise<void> =>
  send(response.status(status), 'html', refusalPage(message).source);

function fail(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): Promise<void> {
  if (error instanceof URIError) return refuse(response, 404, LINK_CLOSED);
  const { status, message } = toApiError(error);
  if (status >= 500) logFailure(error, request);
  return refuse(response, status, message);
}

/** The pages that links open. They are drawn here, so that they need neither the app nor scripts. */
@Injectable()
export class LinkPages {
  readonly router: Router = Router()
    .get(`/${LINK_SCRIPT}`, async (_, response) =>
      send(response, 'js', await readFile(SCRIPT, 'utf8')),
    )
    .get('/:token{/:id}', async ({ params: { token, id }, query: { to }, ip = '' }, response) => {
      const visit = { token, address: ip };
      const shared = await (id
        ? this.shared.openInvoice(visit, id)
        : this.shared.open(visit, { to: isDay(to) ? to : undefined }));
      await send(response, 'html', sharedPage({ shared, token, isBehindStatement: !!id }).source);
    })
    .use((_, response) => refuse(response, 404, LINK_CLOSED))
    .use(fail);

  constructor(private readonly shared: SharedService) {}
}
