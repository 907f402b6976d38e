import { MONEY_FILTERS } from '@/hooks/use-money-filters';
import type { NavigatorEntry, ScreenEntry } from '@/lib/navigation/table';
import Customers from './(app)/(sections)/customers';
import Dashboard from './(app)/(sections)/index';
import Invoices from './(app)/(sections)/invoices';
import Machines from './(app)/(sections)/machines';
import Marketplace from './(app)/(sections)/marketplace';
import Notifications from './(app)/(sections)/notifications';
import Payments from './(app)/(sections)/payments';
import RentalsLayout from './(app)/(sections)/rentals/_layout';
import IncomingRentals from './(app)/(sections)/rentals/incoming';
import Rentals from './(app)/(sections)/rentals/index';
import OutgoingRentals from './(app)/(sections)/rentals/outgoing';
import Settings from './(app)/(sections)/settings';
import Team from './(app)/(sections)/team';
import WorkOrders from './(app)/(sections)/work-orders';
import SignedInLayout from './(app)/_layout';
import Accountant from './(app)/accountant';
import Balances from './(app)/balances';
import BusinessDetails from './(app)/business-details';
import Business from './(app)/businesses/[id]';
import CashBook from './(app)/cash-book';
import Chasing from './(app)/chasing';
import CloseBooks from './(app)/close-books';
import EditContract from './(app)/contracts/[id]/edit';
import Contract from './(app)/contracts/[id]/index';
import Contracts from './(app)/contracts/index';
import NewContract from './(app)/contracts/new';
import EditCustomer from './(app)/customers/[id]/edit';
import Customer from './(app)/customers/[id]/index';
import ImportCustomers from './(app)/customers/import';
import NewCustomer from './(app)/customers/new';
import HeldHistory from './(app)/held/[id]';
import Held from './(app)/held/index';
import EditInvoice from './(app)/invoices/[id]/edit';
import Invoice from './(app)/invoices/[id]/index';
import NewInvoice from './(app)/invoices/new';
import Join from './(app)/join';
import Listing from './(app)/listings/[id]/index';
import RequestListing from './(app)/listings/[id]/request';
import MachineLayout from './(app)/machines/[id]/(tabs)/_layout';
import Machine from './(app)/machines/[id]/(tabs)/index';
import MachineMaintenance from './(app)/machines/[id]/(tabs)/maintenance';
import MachineRatings from './(app)/machines/[id]/(tabs)/ratings';
import MachineRentals from './(app)/machines/[id]/(tabs)/rentals';
import EditMachine from './(app)/machines/[id]/edit';
import MachineNext from './(app)/machines/[id]/next';
import MachinesAvailability from './(app)/machines/availability';
import DueMachines from './(app)/machines/due';
import ImportMachines from './(app)/machines/import';
import NewMachine from './(app)/machines/new';
import MachinesReport from './(app)/machines/report';
import MaintenanceRecord from './(app)/maintenance/[id]';
import NewMaintenance from './(app)/maintenance/new';
import Rate from './(app)/rate';
import Ratings from './(app)/ratings';
import Rating from './(app)/ratings/[id]';
import Receipt from './(app)/receipts/[id]';
import NewReceipt from './(app)/receipts/new';
import EditRental from './(app)/rentals/[id]/edit';
import Rental from './(app)/rentals/[id]/index';
import RateRental from './(app)/rentals/[id]/rate';
import SavedCharges from './(app)/saved-charges';
import Scan from './(app)/scan';
import ServicePlan from './(app)/service-plans/[id]';
import ServicePlans from './(app)/service-plans/index';
import NewServicePlan from './(app)/service-plans/new';
import Setup from './(app)/setup';
import Statement from './(app)/statement';
import Waiting from './(app)/waiting';
import EditWorkOrder from './(app)/work-orders/[id]/edit';
import WorkOrder from './(app)/work-orders/[id]/index';
import NewWorkOrder from './(app)/work-orders/new';
import SignedOutLayout from './(auth)/_layout';
import Phone from './(auth)/phone';
import ResetPassword from './(auth)/reset-password';
import SignIn from './(auth)/sign-in';
import SignUp from './(auth)/sign-up';
import NotFound from './+not-found';

export const NAVIGATORS = {
  signedIn: { in: 'root', kind: 'stack', layout: SignedInLayout },
  signedOut: { in: 'root', kind: 'stack', layout: SignedOutLayout },
  sections: { kind: 'sections' },
  rentals: { in: 'sections', kind: 'tabs', layout: RentalsLayout },
  machine: { kind: 'tabs', layout: MachineLayout, path: '/machines/:id' },
} as const satisfies Record<string, NavigatorEntry>;

const ORDER = ['sort', 'direction'] as const;

/** Every address of the app. Navigators, links and the types of both come from this table. */
export const SCREENS = {
  '/sign-in': { in: 'signedOut', screen: SignIn },
  '/sign-up': { in: 'signedOut', screen: SignUp },
  '/phone': { in: 'signedOut', screen: Phone },
  '/reset-password': { in: 'signedOut', query: ['email'], screen: ResetPassword },

  '/': { in: 'sections', screen: Dashboard },
  '/notifications': { in: 'sections', screen: Notifications },
  '/ratings': { query: ['from'], screen: Ratings },
  '/ratings/:id': { screen: Rating },
  '/rate': { query: ['token'], screen: Rate },
  '/waiting': { screen: Waiting },

  '/machines': {
    in: 'sections',
    query: ['q', 'status', 'category', 'due', 'freeFrom', 'freeTo', ...ORDER],
    screen: Machines,
  },
  '/machines/new': { query: ['like'], screen: NewMachine },
  '/machines/availability': { query: ['q', 'category', 'from'], screen: MachinesAvailability },
  '/machines/due': { screen: DueMachines },
  '/machines/report': { query: ['view', 'kind', 'from', 'to', ...ORDER], screen: MachinesReport },
  '/machines/import': { screen: ImportMachines },
  '/machines/:id': { in: 'machine', tab: 'Info', screen: Machine },
  '/machines/:id/maintenance': { in: 'machine', tab: 'Maintenance', screen: MachineMaintenance },
  '/machines/:id/rentals': { in: 'machine', tab: 'Rentals', screen: MachineRentals },
  '/machines/:id/ratings': { in: 'machine', tab: 'Ratings', screen: MachineRatings },
  '/machines/:id/edit': { screen: EditMachine },
  '/machines/:id/next': { screen: MachineNext },
  '/scan': { screen: Scan },
  '/maintenance/new': { query: ['machineId', 'type', 'planId'], screen: NewMaintenance },
  '/service-plans': { screen: ServicePlans },
  '/service-plans/new': { screen: NewServicePlan },
  '/service-plans/:id': { screen: ServicePlan },
  '/maintenance/:id': { screen: MaintenanceRecord },

  '/marketplace': { in: 'sections', screen: Marketplace },
  '/businesses/:id': { screen: Business },
  '/listings/:id': { query: ['from', 'to'], screen: Listing },
  '/listings/:id/request': { query: ['from', 'to'], screen: RequestListing },

  '/rentals/incoming': {
    in: 'rentals',
    tab: 'Incoming',
    query: ['q', 'state', 'view', ...ORDER],
    screen: IncomingRentals,
  },
  '/rentals/outgoing': {
    in: 'rentals',
    tab: 'Outgoing',
    query: ['q', 'state', 'view', ...ORDER],
    screen: OutgoingRentals,
  },
  '/rentals': { in: 'rentals', screen: Rentals },
  '/rentals/:id': { screen: Rental },
  '/rentals/:id/edit': { screen: EditRental },
  '/rentals/:id/rate': { screen: RateRental },

  '/customers': { in: 'sections', query: ['q', 'view', ...ORDER], screen: Customers },
  '/customers/import': { screen: ImportCustomers },
  '/customers/new': { screen: NewCustomer },
  '/customers/:id': { screen: Customer },
  '/customers/:id/edit': { screen: EditCustomer },

  '/contracts': { query: ['q', 'view', 'customerId'], screen: Contracts },
  '/contracts/new': { query: ['customerId', 'machineId', 'from'], screen: NewContract },
  '/contracts/:id': { screen: Contract },
  '/contracts/:id/edit': { screen: EditContract },

  '/work-orders': { in: 'sections', query: ['state', 'assignee', ...ORDER], screen: WorkOrders },
  '/work-orders/new': { query: ['machineId', 'description'], screen: NewWorkOrder },
  '/work-orders/:id': { screen: WorkOrder },
  '/work-orders/:id/edit': { query: ['only'], screen: EditWorkOrder },

  '/invoices': { in: 'sections', query: ['side', ...MONEY_FILTERS, ...ORDER], screen: Invoices },
  '/invoices/new': { query: ['customerId'], screen: NewInvoice },
  '/invoices/:id': { query: ['dated'], screen: Invoice },
  '/invoices/:id/edit': { screen: EditInvoice },
  '/receipts/new': {
    query: ['customerId', 'invoiceId', 'amount', 'method', 'receivedOn', 'reference'],
    screen: NewReceipt,
  },
  '/receipts/:id': { screen: Receipt },
  '/held': { screen: Held },
  '/held/:id': { screen: HeldHistory },
  '/payments': { in: 'sections', query: ['view', ...MONEY_FILTERS, ...ORDER], screen: Payments },
  '/cash-book': { query: ['from', 'to', 'method'], screen: CashBook },
  '/chasing': { screen: Chasing },
  '/balances': { query: ['on'], screen: Balances },
  '/accountant': { query: ['from', 'to'], screen: Accountant },
  '/close-books': { query: ['through'], screen: CloseBooks },
  '/statement': { query: ['customer', 'from', 'to'], screen: Statement },

  '/team': { in: 'sections', screen: Team },
  '/join': { query: ['code'], screen: Join },
  '/settings': { in: 'sections', screen: Settings },
  '/setup': { screen: Setup },
  '/business-details': { screen: BusinessDetails },
  '/saved-charges': { screen: SavedCharges },

  '*': { in: 'root', screen: NotFound },
} as const satisfies Record<string, ScreenEntry<keyof typeof NAVIGATORS | 'root'>>;
