import { formatMoney } from '@chalkline/domain/money';

export const pageChoices = {
  succeed: { label: 'Pay successfully', status: 'succeeded' },
  fail: { label: 'Fail the payment', status: 'failed' },
  delay: { label: 'Leave it waiting at the bank', status: 'requires_customer_action' },
  abandon: { label: 'Go back without paying', status: undefined },
};

/** `currency` and `paymentId` have passed the stand-in's patterns, so they need no escaping. */
export function renderGatewayPage(
  paymentId: string,
  amount: number,
  currency: string,
  isOpen: boolean,
): string {
  const buttons = Object.entries(pageChoices)
    .filter(([, { status }]) => isOpen || !status)
    .map(([choice, { label }]) => `<button formaction="/pay/${paymentId}/${choice}">${label}</button>`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test gateway</title>
<style>
  body { font: 16px system-ui, sans-serif; max-width: 360px; margin: 48px auto; padding: 0 16px }
  button { display: block; width: 100%; min-height: 48px; margin-top: 12px; font: inherit }
</style>
<main>
  <h1>${formatMoney(amount, { currency, country: 'IN' })}</h1>
  <p>${isOpen ? 'This is the test gateway. No money moves.' : 'This payment is closed.'}</p>
  <form method="post" enctype="text/plain">${buttons.join('')}</form>
</main>`;
}
