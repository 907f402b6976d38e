const OFFICE = ['owner', 'manager'];
const READERS = [...OFFICE, 'bookkeeper'];
const TEAM = [...READERS, 'mechanic', 'operator', 'unassigned'];
const SIGNED_IN = [...TEAM, 'customer', 'rival', 'removed'];

/** `unassigned` is a mechanic with no work, `rival` owns another business, `removed` was a manager. */
export const CALLERS = [...SIGNED_IN, 'nobody'];

const BY_CALLERS: [string[], string][] = [
  [
    CALLERS,
    `GET /health
     GET /photos/:photo
     GET /shared/:link
     GET /shared/:link/invoices/:invoice/handovers
     GET /shared/:link/invoices/:invoice/handovers/:rental/:handoverPhoto
     GET /shared/:statementLink/invoices/:invoice
     POST /auth/sign-up
     POST /auth/sign-in
     POST /auth/phone/request
     POST /auth/phone/verify
     POST /auth/password/request
     POST /auth/password/reset`,
  ],
  [
    SIGNED_IN,
    `POST /auth/sign-out
     GET,PATCH /me
     PUT /me/password
     PUT /me/email
     POST /me/email/request
     POST /me/email/verify
     PUT,DELETE /me/phone
     POST /me/delete
     POST /request-outcomes
     POST /businesses
     POST /memberships/accept
     GET /notifications
     POST /notifications/read
     GET,PATCH /notification-settings
     GET /places?q=Leeds
     GET /places/map?latitude=53.8&longitude=-1.5
     GET /listings
     GET /listings/currencies
     GET /listings/:machine
     GET,POST /rentals
     GET /invoices
     GET /invoice-totals
     GET /me/held
     GET /ledger
     GET /ledger-totals
     GET,POST /shared/:link/rating
     GET /ratings/:rating
     POST /ratings/:rating/report
     GET /businesses/:business/profile
     GET /machines/:machine/ratings
     GET /businesses/:business/ratings`,
  ],
  [
    TEAM,
    `GET /businesses/:business
     POST /businesses/:business/leave
     GET /businesses/:business/work-orders`,
  ],
  [
    READERS,
    `GET /businesses/:business/dashboard
     GET /businesses/:business/today
     GET /businesses/:business/rentals
     GET /businesses/:business/contracts
     GET /rentals/:rental/credit-offer
     GET /businesses/:business/invoices
     GET /businesses/:business/invoices.csv
     GET /businesses/:business/invoice-totals
     GET /businesses/:business/customers
     GET /businesses/:business/similar-customers
     GET /businesses/:business/linkable-customers
     GET /businesses/:business/closings
     GET /businesses/:business/held
     GET /businesses/:business/held/totals
     GET /businesses/:business/ledger
     GET /businesses/:business/fleet-report
     GET /businesses/:business/fleet-report.csv
     GET /businesses/:business/ledger.csv
     GET /businesses/:business/ledger-totals
     GET /businesses/:business/money-summary
     GET /businesses/:business/money-chart
     GET /businesses/:business/ageing
     GET /businesses/:business/customer-balances
     GET /businesses/:business/customer-balances.csv
     GET /businesses/:business/tax-summary
     GET /businesses/:business/still-open?through=2027-03-09
     GET /businesses/:business/cash-book
     GET /businesses/:business/cash-book-totals
     GET /businesses/:business/cash-book.csv
     GET /businesses/:business/journal.csv
     GET /businesses/:business/xero-invoices.csv?dates=day_first
     GET /businesses/:business/account-names
     GET /businesses/:business/statement?customer=:customerKey
     GET /businesses/:business/overdue-customers
     GET /businesses/:business/reminders
     GET /customers/:customerRecord
     GET /customers/:customerRecord/mail
     GET /customers/:customerRecord/reminders
     GET /invoices/:invoice/mail
     GET /invoices/:draft
     GET /invoices/:draft/history
     GET /invoices/:draft/payments`,
  ],
  [
    [...OFFICE, 'operator'],
    `GET /businesses/:business/machines
     GET /businesses/:business/machines.csv
     GET /businesses/:business/machine-labels
     GET /businesses/:business/maintenance-due
     GET /machines/:machine
     GET /machines/:machine/history
     GET /machines/:machine/figures
     GET /machines/:machine/readings
     GET /machines/:machine/due?through=2027-12-31
     GET /machines/:machine/documents
     GET /documents/:document/file
     GET /businesses/:business/service-plans
     GET /service-plans/:plan
     GET /machines/:machine/maintenance
     GET /machines/:machine/bookings
     GET /machines/:machine/blocks
     GET /businesses/:business/availability
     GET /maintenance/:maintenance
     GET /work-orders/:operatorsOrder`,
  ],
  [
    [...OFFICE, 'mechanic'],
    `GET /memberships/:mechanicsMembership
     GET,PATCH /work-orders/:mechanicsOrder
     GET /work-orders/:mechanicsOrder/recent-work
     POST /work-orders/:mechanicsOrder/start
     POST /work-orders/:mechanicsOrder/complete
     POST /work-orders/:mechanicsOrder/cancel`,
  ],
  [
    OFFICE,
    `PATCH /businesses/:business
     PATCH /businesses/:business/account-names
     GET,POST /businesses/:business/memberships
     PATCH,DELETE /memberships/:mechanicsMembership
     POST /businesses/:business/machines
     POST /businesses/:business/machines/import
     GET /businesses/:business/machines-template.csv
     GET /businesses/:business/machine-hints
     PATCH,DELETE /machines/:machine
     POST /machines/:machine/archive
     POST /machines/:machine/restore
     POST,PUT /machines/:machine/photos
     DELETE /machines/:machine/photos/:photo
     POST /machines/:machine/maintenance
     PATCH,DELETE /maintenance/:maintenance
     DELETE /readings/:reading
     POST,PUT /maintenance/:maintenance/photos
     DELETE /maintenance/:maintenance/photos/:photo
     POST /businesses/:business/machines/bulk-change
     POST /businesses/:business/service-plans
     PATCH,DELETE /service-plans/:plan
     POST /service-plans/:plan/machines
     POST /machines/:machine/documents
     PATCH,DELETE /documents/:document
     POST /machines/:machine/planned-work
     POST /machines/:machine/blocks
     DELETE /blocks/:block
     POST /rentals/:rental/approve
     POST /rentals/:rental/decline
     POST /rentals/:rental/check-out
     POST /rentals/:rental/return
     POST /rentals/:rental/handovers/notes
     POST /rentals/:rental/handovers/photos?direction=out
     POST /rentals/:rental/generate-invoice
     POST /rentals/:rental/extend
     POST /rentals/:rental/swap
     POST /rentals/:rental/credit-offer/take
     POST /rentals/:rental/credit-offer/dismiss
     POST /businesses/:business/contracts
     POST /businesses/:business/contracts/bill
     PATCH /contracts/:contract
     POST /contracts/:contract/check-out
     POST /contracts/:contract/return
     POST /contracts/:contract/extend
     POST /contracts/:contract/cancel
     POST /contracts/:contract/bill
     POST /contracts/:contract/dismiss-deposit
     POST /businesses/:business/work-orders
     POST /machines/:machine/take-out-of-service
     DELETE /work-orders/:mechanicsOrder
     POST /work-orders/:mechanicsOrder/generate-invoice
     POST /work-orders/:mechanicsOrder/archive
     POST /work-orders/:mechanicsOrder/restore
     PATCH /work-orders/:operatorsOrder
     POST /work-orders/:operatorsOrder/start
     POST /work-orders/:operatorsOrder/complete
     POST /work-orders/:operatorsOrder/cancel
     POST /businesses/:business/invoices
     POST /businesses/:business/customers
     PATCH,DELETE /customers/:customerRecord
     POST /customers/:customerRecord/merge
     POST /businesses/:business/customers/import
     GET /businesses/:business/customers-template.csv
     POST,DELETE /businesses/:business/logo
     POST /businesses/:business/saved-charges
     PATCH,DELETE /saved-charges/:savedCharge
     PATCH /invoices/:invoice
     POST /invoices/:invoice/send
     POST,DELETE /invoices/:invoice/link
     POST,DELETE /customers/:customerRecord/link
     POST /invoices/:invoice/mail
     POST /invoices/:invoice/remind
     POST /receipts/:receipt/mail
     POST /customers/:customerRecord/mail
     PUT /customers/:customerRecord/reminders
     POST /businesses/:business/mail-statements
     POST /businesses/:business/remind
     PUT /businesses/:business/reminders
     POST /invoices/:invoice/void
     POST /invoices/:invoice/reissue
     POST /invoices/:invoice/payments
     POST /invoices/:invoice/credits
     POST /invoices/:invoice/settle-deposit
     POST /invoices/:invoice/write-off
     POST /invoices/:invoice/undo-write-off
     POST /payments/:payment/reverse
     GET /customers/:customerRecord/open-invoices
     POST /customers/:customerRecord/receipts
     POST /receipts/:receipt/reverse
     POST /customers/:customerRecord/held/apply
     POST /customers/:customerRecord/held/return
     POST /customers/:customerRecord/held/settle
     POST /businesses/:business/close-books
     GET /businesses/:business/rating-trend
     GET /businesses/:business/rated-machines
     GET /rentals/:request/renter
     PUT /ratings/:rating/reply`,
  ],
  [[...OFFICE, 'mechanic', 'unassigned'], `GET /businesses/:business/saved-charges`],
  [['owner'], `POST /businesses/:business/close`],
  [
    [...OFFICE, 'customer'],
    `POST /rentals/:rental/cancel
     POST /rentals/:rental/archive
     POST /rentals/:rental/restore`,
  ],
  [
    [...READERS, 'customer'],
    `GET /rentals/:rental
     GET /rentals/:rental/handovers
     GET /rentals/:rental/handovers/photos/:handoverPhoto
     GET /contracts/:contract
     GET /invoices/:invoice
     GET /customers/:customerRecord/held
     GET /customers/:customerRecord/held/balance
     GET /customers/:customerRecord/receipts
     GET /receipts/:receipt
     GET /invoices/:invoice/history
     GET /invoices/:invoice/payments
     GET /payments/:payment`,
  ],
  [
    ['customer'],
    `PATCH,DELETE /rentals/:rental
     POST /invoices/:invoice/card-payments
     POST /rentals/:rental/rating
     PATCH,DELETE /ratings/:rating`,
  ],
];

/** Who may use each route. It is written from the roles' rules, apart from the routes' own decorators. */
export const ROUTES = BY_CALLERS.flatMap(([allowed, lines]) =>
  lines.split('\n').flatMap((line) => {
    const [methods, path] = line.trim().split(' ');
    return methods.split(',').map((method) => ({ method, path, allowed }));
  }),
);
