import { formatMoney } from '@embossa/domain/money.js';

const STYLES = `
  @font-face { font-family: Figtree; font-weight: 500; src: url(/dev/fonts/500Medium/Figtree_500Medium.ttf); }
  @font-face { font-family: Figtree; font-weight: 700; src: url(/dev/fonts/700Bold/Figtree_700Bold.ttf); }
  body, button { font: 500 15px/1.4 Figtree, system-ui; }
  .number { margin: 36px 0 20px; color: #fff; font-size: 19px; font-weight: 700; letter-spacing: 0.1em; }
  .details { display: flex; justify-content: space-between; color: #c5d0e6; font-size: 13px; }
  form { display: grid; gap: 12px; grid-template-columns: 1fr 1fr; }
  button { min-height: 52px; border: 1px solid #d1d9e6; border-radius: 14px; background: #fff; color: #1e3a6e; font-weight: 700; }
  button:first-child { grid-column: span 2; border: 0; background: linear-gradient(90deg, #1a56db, #1e3a6e); color: #fff; }
  button:active { opacity: 0.7; }
  h1 { font-size: 18px; }`;

const renderPage = ({ title, card, explanation, buttons }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="stylesheet" href="/page.css">
<style>${STYLES}</style>
<main>
  <header>
    <p class="eyebrow">${card.label}</p>
    <p class="number">${card.number}</p>
    <div class="details">${card.details.map((detail) => `<span>${detail}</span>`).join('')}</div>
  </header>
  <section><h1>${title}</h1><p>${explanation}</p></section>
  <form method="post">
    ${Object.entries(buttons)
      .map(([value, label]) => `<button name="outcome" value="${value}">${label}</button>`)
      .join('')}
  </form>
</main>
</html>`;

export const SHEET_OUTCOMES = { approve: 'Approve', refuse: 'Refuse', timeout: 'Time out' };

export const renderCardSheet = ({ amountCents }) =>
  renderPage({
    title: `Hold ${formatMoney(amountCents)} on this card`,
    card: {
      label: 'Test card',
      number: '4242 4242 4242 4242',
      details: ['Demo cardholder', '12 / 34'],
    },
    explanation:
      "This sheet stands in for the payment provider's, and no money moves. Choose what the bank answers.",
    buttons: SHEET_OUTCOMES,
  });

export const renderPayoutSetup = () =>
  renderPage({
    title: 'Send payouts to this account',
    card: {
      label: 'Test bank',
      number: 'Checking •••• 6789',
      details: ['Demo account holder', 'USD'],
    },
    explanation: "This page stands in for the payment provider's, and no money moves.",
    buttons: { approve: 'Connect account' },
  });
