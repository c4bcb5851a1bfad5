import { addDays } from '@chalkline/domain/dates';
import { createFeeHead, setFeeHeadStudent } from '@chalkline/domain/fees/heads';
import {
  createInvoice,
  generateInvoices,
  listInvoices,
  waiveInvoice,
  type Invoice,
} from '@chalkline/domain/fees/invoices';
import { checkPayment, createPayment, reversePayment } from '@chalkline/domain/fees/payments';
import { createConcession } from '@chalkline/domain/fees/waivers';
import { httpGateway } from '@chalkline/server/adapters/gateway';
import type { UserClient } from '../apiClient';
import { startGatewayServer, type GatewayServer } from '../standIns/gatewayServer';
import type { SampleInstitution } from './institution';
import { getCyclicItem, getSeededFraction, pickSeededItem } from './random';

const toPaise = (rupees: number) => rupees * 100;

/** Days from today. Two terms are past due and the third is coming. */
const termOffsets = { first: -140, second: -20, third: 45 };

async function seedClassFees({ admin, details, sections, today }: SampleInstitution, className: string) {
  const students = sections
    .filter((section) => section.className === className)
    .flatMap((section) => section.students);
  const dueDate = addDays(today, termOffsets.first);
  const laterDueDates = [addDays(today, termOffsets.second), addDays(today, termOffsets.third)];
  const tuition = (details.type === 'college' ? 48_000 : 12_000) + 3000 * Number(className.at(-1));

  await admin.call(createFeeHead, {
    className,
    name: 'Tuition',
    amount: toPaise(tuition),
    dueDate,
    laterDueDates,
  });
  await admin.call(createFeeHead, { className, name: 'Library and lab', amount: toPaise(2500), dueDate });
  const bus = await admin.call(createFeeHead, {
    className,
    name: 'Bus',
    amount: toPaise(9000),
    dueDate,
    laterDueDates,
    optional: true,
  });

  for (const [index, { id: studentId }] of students.entries()) {
    if (index % 5 === 0) await admin.call(setFeeHeadStudent, { id: bus.id, studentId, applies: true });
    if (index % 17 === 3) {
      await admin.call(createConcession, {
        studentId,
        percent: 25,
        feeHeadName: 'Tuition',
        reason: 'Merit scholarship',
      });
    }
  }
  const run = await admin.call(generateInvoices, { className });
  const invoices: Invoice[] = [];
  let after: string | undefined;
  do {
    const page = await admin.call(listInvoices, { runId: run.id, limit: 200, after });
    invoices.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  return invoices;
}

/** Days from today on which the family pays, or undefined if it has not paid. */
function getPaymentOffset(
  { sections, today }: SampleInstitution,
  { studentId, admissionNo, dueDate }: Invoice,
) {
  const isTestLogin = sections[0]?.students[0]?.id === studentId;
  const lateness = isTestLogin ? 0.9 : getSeededFraction('lateness', admissionNo);
  const spread = getSeededFraction('payday', admissionNo);
  if (dueDate === addDays(today, termOffsets.first) && lateness < 0.96)
    return termOffsets.first - 15 + Math.floor(100 * spread ** 3);
  if (dueDate === addDays(today, termOffsets.second) && lateness < 0.8)
    return Math.min(0, termOffsets.second - 25 + Math.floor(48 * spread));
  return undefined;
}

async function payOnline(parent: UserClient, gateway: GatewayServer, invoice: Invoice, status: string) {
  const { id, gatewayOrderId } = await parent.call(createPayment, {
    invoiceId: invoice.id,
    amount: invoice.balance,
    method: 'online',
  });
  gateway.setStatus(gatewayOrderId ?? '', status);
  await parent.call(checkPayment, { id });
}

async function seedPayments(institution: SampleInstitution, gateway: GatewayServer, invoices: Invoice[]) {
  const { admin, limitedAdmins, sections, today, advanceTo } = institution;
  const cashiers = [admin, ...limitedAdmins.filter(({ user }) => user.duties?.includes('fees'))];
  const parentsByStudentId = new Map(
    sections.flatMap(({ students }) => students.map(({ id, parent }) => [id, parent])),
  );
  const plannedPayments = invoices
    .flatMap((invoice) => {
      const offset = getPaymentOffset(institution, invoice);
      return offset === undefined ? [] : [{ invoice, offset }];
    })
    .sort((left, right) => left.offset - right.offset);

  for (const [index, { invoice, offset }] of plannedPayments.entries()) {
    await advanceTo(addDays(today, offset));
    const parent = parentsByStudentId.get(invoice.studentId);
    if (parent && index % 5 === 1) {
      await payOnline(parent, gateway, invoice, index % 100 === 96 ? 'failed' : 'succeeded');
      continue;
    }
    const cashier = pickSeededItem(cashiers, 'cashier', index);
    const isCheque = index % 3 === 0;
    const payment = await cashier.call(createPayment, {
      invoiceId: invoice.id,
      amount: index % 23 === 7 ? toPaise(5000) : invoice.balance,
      method: isCheque ? 'cheque' : 'cash',
      reference: isCheque ? String(204_100 + 37 * index) : null,
    });
    if (index % 120 === 99) await cashier.call(reversePayment, { id: payment.id, reason: 'Cheque bounced' });
  }
}

export async function seedFees(institution: SampleInstitution): Promise<void> {
  const { server, admin, sections, today, advanceTo } = institution;
  await advanceTo(addDays(today, termOffsets.first - 20));
  const invoices = [];
  for (const className of new Set(sections.map((section) => section.className))) {
    invoices.push(...(await seedClassFees(institution, className)));
  }

  // The seeding server is built with no services, so it gets a gateway for these payments only.
  const gateway = await startGatewayServer();
  server.core.gateway = httpGateway({ ...server.core.settings, ...gateway.settings });
  try {
    await seedPayments(institution, gateway, invoices);
  } finally {
    server.core.gateway = undefined;
    await gateway.close();
  }

  await advanceTo(today);
  const { className, students } = getCyclicItem(sections, 0);
  const dueDate = addDays(today, 14);
  const { id } = await admin.call(createInvoice, {
    studentId: getCyclicItem(students, 1).id,
    name: 'Broken lab glassware',
    amount: toPaise(600),
    dueDate,
  });
  await admin.call(waiveInvoice, {
    id,
    amount: toPaise(300),
    reason: 'Accident, half waived by the principal',
  });
  // Left unbilled, so that there is something to generate.
  await admin.call(createFeeHead, { className, name: 'Study trip', amount: toPaise(1200), dueDate });
}
