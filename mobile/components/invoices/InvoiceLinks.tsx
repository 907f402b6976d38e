import type { Invoice } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardDivider, YardRow } from '@/components/ui';
import { useInvoiceRoles } from '@/hooks/invoices';
import { router, type Href } from '@/lib/navigation';

/** Where the invoice came from, and what took its place. */
export function InvoiceLinks({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { sourceType, sourceId, replaces, replacedBy } = invoice;
  const { manages } = useInvoiceRoles(invoice);
  const offered: ({ title: string; href: Href } | false | null | '')[] = [
    sourceId && sourceType === 'rental' && { title: 'Open rental', href: `/rentals/${sourceId}` },
    sourceId &&
      sourceType === 'work_order' &&
      manages && { title: 'Open work order', href: `/work-orders/${sourceId}` },
    replaces && { title: `Replaces ${replaces.number}`, href: `/invoices/${replaces.id}` },
    replacedBy && { title: `Replaced by ${replacedBy.number}`, href: `/invoices/${replacedBy.id}` },
  ];
  const links = offered.filter((link) => !!link);
  if (links.length === 0) return null;
  return (
    <View className="-mt-3 gap-1 pb-1">
      {links.map(({ title, href }) => (
        <YardRow plain key={title} title={title} onPress={() => router.push(href)} />
      ))}
      <YardDivider />
    </View>
  );
}
