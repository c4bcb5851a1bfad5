import { families } from '@chalkline/domain/access';
import { feeOffice, feeViewers } from '@chalkline/domain/fees/access';
import { defineScreen } from '../screen';

export const feesScreens = {
  Fees: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: families,
    load: () => import('@/app/student/fees/FeesScreen'),
  }),
  Checkout: defineScreen({
    path: 'fees/checkout/:id',
    title: 'Pay fees',
    access: families,
    load: () => import('@/app/student/fees/CheckoutScreen'),
  }),
  Invoice: defineScreen({
    path: 'fees/invoices/:id',
    title: 'Invoice',
    access: feeViewers,
    load: () => import('@/app/common/fees/InvoiceScreen'),
  }),
  Payment: defineScreen({
    path: 'fees/payments/:id',
    title: 'Payment',
    access: feeViewers,
    load: () => import('@/app/common/fees/PaymentScreen'),
  }),
  FeeLedger: defineScreen({
    path: 'fees/ledger/:studentId',
    title: 'Ledger',
    access: feeViewers,
    load: () => import('@/app/common/fees/LedgerScreen'),
  }),
  FeeOffice: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: feeOffice,
    load: () => import('@/app/admin/fees/FeeOfficeScreen'),
  }),
  FeeCounter: defineScreen({
    path: 'fees/counter',
    title: 'Fee counter',
    shortcut: 'counter',
    access: feeOffice,
    load: () => import('@/app/admin/fees/FeeCounterScreen'),
  }),
  FeeHeads: defineScreen({
    path: 'fees/heads',
    title: 'Fee heads',
    access: feeOffice,
    load: () => import('@/app/admin/fees/FeeHeadsScreen'),
  }),
  FeeHead: defineScreen({
    path: 'fees/heads/:id',
    title: 'Fee head',
    access: feeOffice,
    load: () => import('@/app/admin/fees/FeeHeadScreen'),
  }),
  GenerateInvoices: defineScreen({
    path: 'fees/generate',
    title: 'Generate invoices',
    access: feeOffice,
    load: () => import('@/app/admin/fees/GenerateInvoicesScreen'),
  }),
  Invoices: defineScreen({
    path: 'fees/invoices',
    title: 'Invoices',
    access: feeOffice,
    load: () => import('@/app/admin/fees/InvoicesScreen'),
  }),
  Receipts: defineScreen({
    path: 'fees/receipts',
    title: 'Receipts',
    access: feeOffice,
    load: () => import('@/app/admin/fees/ReceiptsScreen'),
  }),
  OnlinePayments: defineScreen({
    path: 'fees/online',
    title: 'Online payments',
    access: feeOffice,
    load: () => import('@/app/admin/fees/OnlinePaymentsScreen'),
  }),
  Takings: defineScreen({
    path: 'fees/takings',
    title: "Day's takings",
    access: feeOffice,
    load: () => import('@/app/admin/fees/TakingsScreen'),
  }),
  FeeReports: defineScreen({
    path: 'fees/reports',
    title: 'Collections and dues',
    access: feeOffice,
    load: () => import('@/app/admin/fees/FeeReportsScreen'),
  }),
  Defaulters: defineScreen({
    path: 'fees/defaulters',
    title: 'Defaulters',
    access: feeOffice,
    load: () => import('@/app/admin/fees/DefaultersScreen'),
  }),
  Waivers: defineScreen({
    path: 'fees/waivers',
    title: 'Waivers',
    access: feeOffice,
    load: () => import('@/app/admin/fees/WaiversScreen'),
  }),
  Credits: defineScreen({
    path: 'fees/credit',
    title: 'Credit',
    access: feeOffice,
    load: () => import('@/app/admin/fees/CreditsScreen'),
  }),
  TrustFees: defineScreen({
    path: 'fees',
    title: 'Fees',
    shortcut: 'fees',
    access: ['trustAdmin'],
    load: () => import('@/app/trust/fees/TrustFeesScreen'),
  }),
};
