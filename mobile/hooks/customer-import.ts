import { countOf, type CustomerImportQuery, type CustomerImportResult } from '@rigyard/core';
import type { UploadFile } from '@/lib/server/upload-form';
import { VIEWS_OF } from '@/store/query-keys';
import { useImport, type SheetImport } from './use-import';
import { useBusiness } from './use-session';
import { pick, useWrite } from './use-write';

export type CustomerImport = SheetImport<CustomerImportResult, CustomerImportQuery>;

/** The first invoice number changes nothing in the preview, so only saving sends it. */
export function useCustomerImport(nextInvoiceNumber: number | undefined): CustomerImport {
  const { result, saving, savedBy } = useImport<CustomerImportResult, CustomerImportQuery>(
    `/businesses/${useBusiness().business?.id}/customers/import`,
  );
  return savedBy(
    useWrite({
      ...saving,
      what: `Importing ${countOf(result?.counts.customers ?? 0, 'customer')}`,
      request: (file: UploadFile) =>
        saving.request(file, result?.asksFirstNumber ? { nextInvoiceNumber } : {}),
      shown: result ? { ...pick(result.counts, 'customers'), ...result.totals } : null,
      touches: ['business-details', ...VIEWS_OF.invoices, ...VIEWS_OF.money],
    }),
  );
}
