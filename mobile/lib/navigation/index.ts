export { addressIn, type Href, type Query } from './addresses';
export { Redirect, useParams, usePathname } from './current';
export { goBack, openSection, router } from './router';
export type { LayoutProps } from './table';
