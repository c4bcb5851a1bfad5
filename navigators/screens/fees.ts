import { families } from '@chalkline/domain/access';
import { feeOffice, feeViewers } from '@chalkline/domain/fees/access';
import { defineChunk, defineScreen } from '../screen';

const createFeesLoader = defineChunk(() => import('../chunks/fees'));

export const feesScreens = {
  Fees: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: families,
    load: createFeesLoader('FeesScreen'),
  }),
  Checkout: defineScreen({
    path: 'fees/checkout/:id',
    title: 'Pay fees',
    access: families,
    load: createFeesLoader('CheckoutScreen'),
  }),
  Invoice: defineScreen({
    path: 'fees/invoices/:id',
    title: 'Invoice',
    access: feeViewers,
    load: createFeesLoader('InvoiceScreen'),
  }),
  Payment: defineScreen({
    path: 'fees/payments/:id',
    title: 'Payment',
    access: feeViewers,
    load: createFeesLoader('PaymentScreen'),
  }),
  FeeLedger: defineScreen({
    path: 'fees/ledger/:studentId',
    title: 'Ledger',
    access: feeViewers,
    load: createFeesLoader('LedgerScreen'),
  }),
  FeeOffice: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: feeOffice,
    load: createFeesLoader('FeeOfficeScreen'),
  }),
  FeeCounter: defineScreen({
    path: 'fees/counter',
    title: 'Fee counter',
    shortcut: 'counter',
    access: feeOffice,
    load: createFeesLoader('FeeCounterScreen'),
  }),
  FeeHeads: defineScreen({
    path: 'fees/heads',
    title: 'Fee heads',
    access: feeOffice,
    load: createFeesLoader('FeeHeadsScreen'),
  }),
  FeeHead: defineScreen({
    path: 'fees/heads/:id',
    title: 'Fee head',
    access: feeOffice,
    load: createFeesLoader('FeeHeadScreen'),
  }),
  GenerateInvoices: defineScreen({
    path: 'fees/generate',
    title: 'Generate invoices',
    access: feeOffice,
    load: createFeesLoader('GenerateInvoicesScreen'),
  }),
  Invoices: defineScreen({
    path: 'fees/invoices',
    title: 'Invoices',
    access: feeOffice,
    load: createFeesLoader('InvoicesScreen'),
  }),
  Receipts: defineScreen({
    path: 'fees/receipts',
    title: 'Receipts',
    access: feeOffice,
    load: createFeesLoader('ReceiptsScreen'),
  }),
  OnlinePayments: defineScreen({
    path: 'fees/online',
    title: 'Online payments',
    access: feeOffice,
    load: createFeesLoader('OnlinePaymentsScreen'),
  }),
  Takings: defineScreen({
    path: 'fees/takings',
    title: "Day's takings",
    access: feeOffice,
    load: createFeesLoader('TakingsScreen'),
  }),
  FeeReports: defineScreen({
    path: 'fees/reports',
    title: 'Collections and dues',
    access: feeOffice,
    load: createFeesLoader('FeeReportsScreen'),
  }),
  Defaulters: defineScreen({
    path: 'fees/defaulters',
    title: 'Defaulters',
    access: feeOffice,
    load: createFeesLoader('DefaultersScreen'),
  }),
  Waivers: defineScreen({
    path: 'fees/waivers',
    title: 'Waivers',
    access: feeOffice,
    load: createFeesLoader('WaiversScreen'),
  }),
  Credits: defineScreen({
    path: 'fees/credit',
    title: 'Credit',
    access: feeOffice,
    load: createFeesLoader('CreditsScreen'),
  }),
  TrustFees: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: ['trustAdmin'],
    load: createFeesLoader('TrustFeesScreen'),
  }),
};
