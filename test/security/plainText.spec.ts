import { createInvoice } from '@chalkline/domain/fees/invoices';
import { createPayment } from '@chalkline/domain/fees/payments';
import { updateInstitution } from '@chalkline/domain/institutions';
import { expect } from '@playwright/test';
import { getActiveView, getPrintedDocument, pressButton, test } from '../support/browserTest';

const addMarkup = (label: string) => `${label} </title><mark>"O'Neil"</mark> &amp;`;

test('markup in names stays text on the screen and in the printed receipt', async ({ school, signInAs }) => {
  const { admin, institution } = school;
  await admin.call(updateInstitution, {
    id: institution.id,
    name: addMarkup('School'),
    address: addMarkup('Road'),
  });
  const student = await school.enrolStudent({ name: addMarkup('Student') });
  const invoice = await admin.call(createInvoice, {
    studentId: student.id,
    name: addMarkup('Fee'),
    amount: 1000,
    dueDate: '2026-07-15',
  });
  const payment = await admin.call(createPayment, {
    invoiceId: invoice.id,
    amount: 1000,
    method: 'cheque',
    reference: addMarkup('Cheque'),
  });
  const page = await signInAs(student.parent, `fees/payments/${payment.id}`);

  await pressButton(page, /receipt/i);

  await expect(getActiveView(page)).toContainText(addMarkup('Student'));
  for (const label of ['School', 'Road', 'Student', 'Fee', 'Cheque'])
    await expect(getPrintedDocument(page)).toContainText(addMarkup(label));
  await expect(page.locator('mark')).toHaveCount(0);
  await expect(getPrintedDocument(page).locator('mark')).toHaveCount(0);
});
