import { formatDate, formatLocalTime } from '@chalkline/domain/dates';
import type { Receipt } from '@chalkline/domain/fees/payments';
import type { Institution } from '@chalkline/domain/institutions';
import { formatMoney } from '@chalkline/domain/money';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { methodLabels } from './labels';

/** The labelled facts that both the screen and the PDF show. Empty ones are omitted. */
export const getReceiptFacts = (receipt: Receipt) =>
  Object.entries({
    'Receipt no': receipt.receiptNo,
    Date: formatLocalTime(receipt.localTime),
    Student: receipt.studentName,
    'Admission no': receipt.admissionNo,
    Section: receipt.sectionLabel,
    Method: methodLabels[receipt.method],
    Reference: receipt.reference,
    'Received by': receipt.cashierName,
  }).filter(([, value]) => value);

export function printReceipt(institution: Institution, receipt: Receipt): Promise<void> {
  const renderAmount = (amount: number) => html`<td class="number">${formatMoney(amount, institution)}</td>`;
  const factRows = getReceiptFacts(receipt).map(
    ([label, value]) =>
      html`<tr>
        <th style="width: 25%">${label}</th>
        <td><bdi>${value}</bdi></td>
      </tr>`,
  );
  const renderItems = (items: Receipt['invoices'][number]['items']) =>
    items.map(({ name, amount }) => {
      const share = items.length > 1 && `: ${formatMoney(amount, institution)}`;
      return html`<div><bdi>${name}</bdi>${share}</div>`;
    });
  const invoiceRows = receipt.invoices.map(
    ({ items, dueDate, total, paid, balance }) =>
      html`<tr>
        <td>${renderItems(items)}</td>
        <td style="white-space: nowrap">${formatDate(dueDate)}</td>
        ${[total, paid, balance].map(renderAmount)}
      </tr>`,
  );
  const page = html`<h2>Fee receipt</h2>
    ${receipt.reversed && html`<p><span class="stamp">REVERSED</span>&emsp;<bdi>${receipt.reversalReason}</bdi></p>`}
    <table>
      ${factRows}
    </table>
    <table>
      <tr>
        <th>Items</th>
        <th>Due</th>
        <th class="number">Invoice total</th>
        <th class="number">Paid now</th>
        <th class="number">Balance</th>
      </tr>
      ${invoiceRows}
    </table>
    <table>
      <tr style="font-weight: bold">
        <th>Amount received</th>
        ${renderAmount(receipt.amount)}
      </tr>
      ${
        receipt.credited > 0 &&
        html`<tr>
          <th>Of which kept as credit</th>
          ${renderAmount(receipt.credited)}
        </tr>`
      }
      <tr>
        <th>Balance of all invoices after this payment</th>
        ${renderAmount(receipt.balance)}
      </tr>
    </table>
    <p class="muted">
      ${receipt.method === 'cheque' && !receipt.reversed && 'Valid once the cheque clears.'} This receipt
      needs no signature.
    </p>`;
  return printDocument(institution, { title: `Receipt ${receipt.receiptNo}`, pages: [page] });
}
