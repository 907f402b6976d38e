import { router, type Href } from 'expo-router';

let sectionsAreInFront = false;

/** A focus effect for the layout of the drawer's sections. */
export function markSectionsInFront(): () => void {
  sectionsAreInFront = true;
  return () => {
    sectionsAreInFront = false;
  };
}

/** Goes to a drawer section, closing whatever detail screens lie over it. */
export function openSection(href: Href): void {
  if (sectionsAreInFront) router.navigate(href);
  else router.dismissTo(href);
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
