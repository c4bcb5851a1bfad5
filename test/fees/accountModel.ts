import { sumField } from '@chalkline/domain/collections';

/** The fee rules restated for one student, as the oracle of the property test. */
export class AccountModel {
  invoices = [];
  receipts = [];
  orders = [];
  credit = 0;
  refunded = 0;

  getBalance = (invoice) => (invoice.voided ? 0 : invoice.total - invoice.paid - invoice.waived);
  getOutstanding = () => this.invoices.reduce((sum, invoice) => sum + this.getBalance(invoice), 0);

  getTotals() {
    const invoices = this.invoices.filter(({ voided }) => !voided);
    return {
      billed: sumField(invoices, 'total'),
      waived: sumField(invoices, 'waived'),
      collected: sumField(
        this.receipts.filter(({ reversed, online }) => online || !reversed),
        'amount',
      ),
      refunded: this.refunded,
      outstanding: this.getOutstanding(),
      credit: this.credit,
    };
  }

  /** Invoices are added in order of due date. */
  splitAmount(amount: number) {
    const shares = [];
    for (const invoice of this.invoices) {
      const share = Math.min(amount - sumField(shares, 'amount'), this.getBalance(invoice));
      if (share > 0) shares.push({ invoice, amount: share });
    }
    return shares;
  }

  addReceipt(paymentId: string, shares, online: boolean) {
    for (const share of shares) {
      share.applied = Math.min(share.amount, this.getBalance(share.invoice));
      share.invoice.paid += share.applied;
      this.credit += share.amount - share.applied;
    }
    this.receipts.push({ paymentId, shares, online, amount: sumField(shares, 'amount'), reversed: false });
  }

  reverseReceipt(receipt) {
    if (receipt.reversed) return false;
    receipt.reversed = true;
    for (const { invoice, applied } of receipt.shares) {
      invoice.paid -= applied;
      if (receipt.online) this.credit += applied;
    }
    return true;
  }

  /** The server has asked the gateway about `order`. */
  syncOrder(order) {
    if (order.status === 'success') return;
    if (order.outcome === 'failed') order.status = 'failed';
    if (order.outcome !== 'succeeded') return;
    order.status = 'success';
    this.addReceipt(order.paymentId, order.shares, true);
  }

  voidInvoice(invoice) {
    const blockers = [
      ...this.receipts.filter(({ reversed }) => !reversed),
      ...this.orders.filter(({ status }) => status === 'pending'),
    ];
    if (invoice.voided || blockers.some(({ shares }) => shares.some((share) => share.invoice === invoice)))
      return false;
    this.credit += invoice.paid;
    Object.assign(invoice, { voided: true, paid: 0 });
    return true;
  }
}
