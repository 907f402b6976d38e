import { lastLink } from '@/lib/navigation/last-link';

/** The router calls this with each link from the system, and with `rigyard:///` on a plain start. */
export function redirectSystemPath({ path }: { path: string }): string {
  lastLink.href = path.replace(/^([\w.+-]+:)?\/*/, '/');
  return path;
}
