import { useFocusEffect, useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Href, Params, Path } from './addresses';
import { addressOf, pathnameOf, router } from './router';

/** The parameters in this screen's address. Of a name that is given twice, the first counts. */
export function useParams<At extends Path>(): Params<At> {
  const given = Object.entries(useRoute().params ?? {});
  return Object.fromEntries(
    given.map(([name, value]) => [name, [value].flat()[0] ?? undefined]),
  ) as Params<At>;
}

/** For what lies around the signed-in screens, such as the menu. */
export const usePathname = (): string =>
  useNavigationState((state) => pathnameOf(addressOf(state)));

export function Redirect({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => router.replace(href), [href]));
  return null;
}
