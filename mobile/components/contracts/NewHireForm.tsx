import {
  counterQuote,
  CreateContractRequest,
  formatMoney,
  hireDateProblems,
  newContractProblems,
  sumOf,
  totalRows,
  type Business,
  type Contract,
  type Day,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { CustomerField } from '@/components/customers/CustomerField';
import {
  isPricedLine,
  useFieldValue,
  useRequestForm,
  YardForm,
  YardSubmit,
} from '@/components/form';
import { sendHandovers } from '@/components/handovers/send-handovers';
import { Sums } from '@/components/ledger/Sums';
import { MeterQuestion } from '@/components/machines/MeterQuestion';
import {
  YardButton,
  YardCard,
  YardLater,
  YardMoneyRow,
  YardNotice,
  YardScreen,
  YardText,
} from '@/components/ui';
import { useBookHire } from '@/hooks/contracts';
import { useCustomer } from '@/hooks/customers';
import { useKnownFleet } from '@/hooks/machines';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { useOffline } from '@/hooks/use-offline';
import { useToday } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { OFFLINE } from '@/lib/server/failure';
import { HireDatesFields, PaperworkFields } from './ContractFields';
import { HireMachinesField, typedRates } from './HireMachinesField';

interface Props {
  business: Business;
  customerId?: string;
  machineId?: string;
  from?: Day;
}

/** Check-out details that were opened and left blank must not stand in the way of Book. */
const withoutBlankHandovers = (request: CreateContractRequest): CreateContractRequest => ({
  ...request,
  machines: request.machines.map(({ handover, ...line }) =>
    Object.values(handover ?? {}).some((value) => (value ?? '') !== '')
      ? { ...line, handover }
      : line,
  ),
});

export function NewHireForm({ business, customerId, machineId, from }: Props): ReactElement {
  const { currency } = business;
  const today = useToday();
  const { isOffline } = useOffline();
  const meter = useMeterQuestion();
  const form = useRequestForm({
    model: CreateContractRequest,
    values: {
      customerId,
      startDate: from ?? today,
      machines: machineId ? [{ machineId }] : [],
      charges: [],
    },
    check: (request) => newContractProblems(withoutBlankHandovers(request)),
    async onSubmit(request): Promise<void> {
      const { id } = await sendHandovers<Contract>(
        form.getValues(),
        request.machines.map((_line, index) => ({
          at: `machines.${index}.handover.`,
          direction: 'out',
          rentalOf: ({ rentals }) => rentals[index],
        })),
        () => meter.sendEach(withoutBlankHandovers(request), book.run),
      );
      router.replace(`/contracts/${id}`);
    },
  });

  const customer = useCustomer(useFieldValue(form, 'customerId')).data;
  const startDate = useFieldValue(form, 'startDate') ?? today;
  const endDate = useFieldValue(form, 'endDate');
  const isPriced = !!endDate && !hireDateProblems({ startDate, endDate });
  const dates = { startDate, endDate: isPriced ? endDate : startDate };
  const fleet = useKnownFleet().machines;
  const rates = (useFieldValue(form, 'machines') ?? []).flatMap((line) =>
    fleet.filter(({ id }) => id === line.machineId).map((machine) => typedRates(machine, line)),
  );
  const charges = (useFieldValue(form, 'charges') ?? []).filter(isPricedLine);
  const taxRatePct = customer?.taxRatePct ?? business.taxRatePct;
  const quote = counterQuote(dates, rates, charges, taxRatePct);
  const deposit = sumOf(rates.map((each) => each.deposit));
  const book = useBookHire(business.id, { total: quote.total, deposit, currency });
  const hasPrice = isPriced && rates.length > 0;
  const canGoOut = startDate <= today;

  const footer = meter.question ? (
    <MeterQuestion question={meter.question} />
  ) : (
    <>
      {hasPrice && (
        <YardMoneyRow strong label="Price, with tax" amount={quote.total} currency={currency} />
      )}
      <YardSubmit
        label="Book"
        beside={
          canGoOut && (
            <YardButton
              variant="outline"
              className="shrink"
              label="Book and check out"
              onPress={() => form.submitWith({ checkOut: true })}
            />
          )
        }
      />
    </>
  );

  return (
    <YardForm form={form} guard>
      <YardScreen narrow title="New hire" eyebrow={business.name} back="/" footer={footer}>
        {isOffline && (
          <YardNotice
            tone="amber"
            title={OFFLINE.message}
            message="Only the server knows what is free, so a hire cannot be booked offline."
          />
        )}
        <CustomerField businessId={business.id} />
        {!!customer?.overdue && (
          <YardNotice
            tone="amber"
            message={`They have ${formatMoney(customer.overdue, currency)} overdue.`}
          />
        )}
        <HireDatesFields />
        <HireMachinesField dates={dates} isPriced={isPriced} canGoOut={canGoOut} />
        <YardLater>
          <PaperworkFields currency={currency} />
        </YardLater>
        {hasPrice && (
          <YardCard>
            <Sums rows={totalRows(quote, taxRatePct)} currency={currency} />
            {deposit > 0 && (
              <YardMoneyRow label="Deposit to hold" amount={deposit} currency={currency} />
            )}
            <YardText variant="caption">
              Each machine is charged from the day it goes out to the day it comes back.
            </YardText>
          </YardCard>
        )}
      </YardScreen>
    </YardForm>
  );
}
