import Handlebars from 'handlebars';

interface CheckoutPage {
  amount: string;
  /** What happened to the last notification that the page sent. */
  outcome?: { text: string; isSuccess: boolean };
}

export const renderCheckoutPage = Handlebars.compile<CheckoutPage>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sandbox checkout</title>
<style>
  body { margin: 0; padding: 32px 20px; background: #FAF7F2; color: #1B1813; font: 16px/24px Poppins, system-ui, sans-serif }
  main { max-width: 400px; margin: auto; overflow: hidden; border-radius: 22px; background: #FFF; box-shadow: 0 4px 12px #0000000F }
  header { padding: 24px; background: #FABB5B }
  h1 { margin: 0; font-size: 16px; font-weight: 600 }
  strong { display: block; margin-top: 8px; font-size: min(40px, 9vw); line-height: 48px }
  form { display: grid; gap: 12px; padding: 24px }
  p { margin: 0 0 8px; color: #6B655A }
  [role=status] { padding: 12px 16px; border-radius: 14px; background: #FCE9E6; color: #BE2F22; font-weight: 600 }
  [role=status].success { background: #E3F4EC; color: #047857 }
  button { min-height: 52px; border: 0; border-radius: 14px; background: #F3EFE7; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  button:first-of-type { background: #FABB5B }
</style>
</head>
<body><main>
<header><h1>Sandbox checkout</h1><strong>{{amount}}</strong></header>
<form method="post">
{{#with outcome}}<p role="status" {{#if isSuccess}}class="success"{{/if}}>{{text}}</p>{{/with}}
<p>No money moves here. Each button sends Valinho a signed notification, as a payment provider would.</p>
<button name="type" value="payment.approved">Approve</button>
<button name="type" value="payment.failed">Fail</button>
<button name="type" value="payment.refunded">Refund</button>
</form>
</main></body>
</html>`);
