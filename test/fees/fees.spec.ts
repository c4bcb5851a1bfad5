import { listReceipts } from '@chalkline/domain/fees/payments';
import { expect } from '@playwright/test';
import { createNavigator } from '../screens/sweep';
import {
  deskViewport,
  fillFields,
  getButton,
  getField,
  getPrintedDocument,
  getVisibleText,
  pressButton,
  test,
} from '../support/browserTest';
import { addHead, createDebtor, toPaise } from './support';

test("the counter takes each student's full dues with admission number, Enter, Enter", async ({
  school,
  signInAs,
}) => {
  const debtors = [await createDebtor(school, 'Asha Rao'), await createDebtor(school, 'Bina Shah')];
  const page = await signInAs(school.admin, 'fees/counter', { viewport: deskViewport });
  for (const { admissionNo } of debtors) {
    await expect(getField(page, 'Find a student')).toBeFocused();
    await page.keyboard.type(admissionNo);
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(getVisibleText(page, '₹5,000 received')).toBeVisible();
  }
  expect((await school.admin.call(listReceipts, {})).items).toMatchObject([
    { studentName: 'Bina Shah', method: 'cash', amount: toPaise(5000) },
    { studentName: 'Asha Rao', method: 'cash', amount: toPaise(5000) },
  ]);
});

test('the counter takes a part payment by cheque with the keyboard alone', async ({ school, signInAs }) => {
  const { id } = await createDebtor(school);
  const page = await signInAs(school.admin, `fees/counter?studentId=${id}`, { viewport: deskViewport });
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('3000');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.keyboard.type('004512\n');
  await expect(getVisibleText(page, '₹3,000 received')).toBeVisible();
  expect((await school.admin.call(listReceipts, {})).items).toMatchObject([
    { method: 'cheque', reference: '004512' },
  ]);
});

test('a reversed receipt prints its stamp, and the name as text', async ({ school, signInAs }) => {
  const name = 'श्रीनिधि <b>ராவ்</b> عائشة';
  const payment = await (await createDebtor(school, name)).payAtCounter(3000, 'cheque');
  const page = await signInAs(school.admin, `fees/payments/${payment.id}`);
  await pressButton(page, 'Reverse');
  await fillFields(page, { Reason: 'Cheque bounced' });
  await pressButton(page, 'Reverse');
  await pressButton(page, 'Print receipt');
  await expect(getPrintedDocument(page)).toContainText('REVERSED');
  await expect(getPrintedDocument(page)).toContainText(name);
});

test('an invoice offers Void only once its payment is reversed', async ({ school, signInAs }) => {
  const { invoice, payAtCounter } = await createDebtor(school);
  await payAtCounter(3000);
  const page = await signInAs(school.admin, `fees/invoices/${invoice.id}`);
  await expect(getButton(page, /^Cash/)).toBeVisible();
  await expect(getButton(page, 'Void')).toBeHidden();

  await pressButton(page, /^Cash/);
  await pressButton(page, 'Reverse');
  await fillFields(page, { Reason: 'Wrong student' });
  await pressButton(page, 'Reverse');
  await expect(getVisibleText(page, 'Reversed: Wrong student')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Void')).toBeVisible();
});

test('the checkout URL of a settled, cached payment opens its receipt', async ({ school, signInAs }) => {
  const { parent, payAtCounter } = await createDebtor(school);
  const { id } = await payAtCounter(3000);
  const page = await signInAs(parent, `fees/payments/${id}`);
  await pressButton(page, 'Back to fees');
  await expect(getVisibleText(page, 'Amount due')).toBeVisible();

  await createNavigator(page).pushUrl(`/app/fees/checkout/${id}`);

  await expect(getVisibleText(page, 'Payment received')).toBeVisible();
});

test('fee heads list Class 5 before Class 10', async ({ school, signInAs }) => {
  await addHead(school, { className: 'Class 10' });
  await addHead(school, { className: 'Class 5' });

  const page = await signInAs(school.admin, 'fees/heads');

  await expect(page.getByRole('button', { name: /Tuition/ })).toHaveText([/^Class 5/, /^Class 10/]);
});

test('the office defines a fee head and generates its invoices after a preview', async ({
  school,
  signInAs,
}) => {
  await school.enrolStudent();
  const page = await signInAs(school.admin, 'fees/heads');
  await pressButton(page, 'New fee head');
  await fillFields(page, { Name: 'Tuition', Class: 'Class 5', Amount: '5,000', 'Due date': '2026-07-15' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Generate invoices');
  await expect(getVisibleText(page, '1 invoice for 1 student · Tuition')).toBeVisible();
  await pressButton(page, 'Generate for Class 5');
  await pressButton(page, 'Issue invoices');
  await expect(getVisibleText(page, '1 invoice issued')).toBeVisible();
});

test('with no gateway, Fees says to pay at the office', async ({ school, signInAs }) => {
  const page = await signInAs((await createDebtor(school)).parent, 'fees');
  await expect(getVisibleText(page, '₹5,000')).toBeVisible();
  await expect(getVisibleText(page, /pay at the office/)).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeDisabled();
});

test('a concession is granted for the fee head chosen in the picker', async ({ school, signInAs }) => {
  await addHead(school);
  const { id } = await createDebtor(school, 'Asha Rao');
  const page = await signInAs(school.admin, `fees/counter?studentId=${id}`);
  await pressButton(page, 'New concession');

  await fillFields(page, { 'Percent off': '25', 'Fee head': 'Tuition', Reason: 'Sibling' });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '25% off Tuition')).toBeVisible();
});
