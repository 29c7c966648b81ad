import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import type { PaymentLinkRequest, PaymentNotification } from '../../src/modules/purchases/provider.ts';
import { renderCheckoutPage } from './checkout-page.ts';

const API_KEY = 'fake-provider-api-key';
const WEBHOOK_SECRET = `whsec_${btoa('fake-provider-webhook-secret-000')}`;

const OUTCOME_TEXTS: Record<PaymentNotification['type'], string> = {
  'payment.approved': 'Payment approved',
  'payment.failed': 'Payment failed',
  'payment.refunded': 'Payment refunded',
};

interface CheckoutRoute {
  Params: { purchaseId: string; amountCents: string };
  Body: Pick<PaymentNotification, 'type'>;
}

interface FakeProviderOptions {
  host?: string;
  port?: number;
  /** The host name in the links that it returns. */
  checkoutHostname?: string;
  /** The address of `POST /purchases/notify`, which may be unknown when the provider starts. */
  getNotifyUrl(): string;
  /** Runs before a link is returned. If it throws, the provider answers 500. */
  onLinkRequest?(request: PaymentLinkRequest): Promise<void> | void;
}

export interface FakeProvider {
  /** The variables that connect a server to this provider. */
  environment: NodeJS.ProcessEnv;
  app: FastifyInstance;
}

export function getPaymentId(purchaseId: string): string {
  return `pay_${purchaseId}`;
}

/** The Standard Webhooks headers of `body`, with a new event id. */
export function signNotification(
  body: string,
  { sentAt = new Date(), secret = WEBHOOK_SECRET } = {},
): Record<string, string> {
  const eventId = `msg_${randomUUID()}`;
  return {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(eventId, sentAt, body),
  };
}

function formatAmount(amountCents: string): string {
  return (Number(amountCents) / 100).toLocaleString('pt-BR', { style: 'currency', currency: 'BRL' });
}

/** The provider's side of docs/purchases.md. A link holds its whole payment, so it survives a restart. */
export async function startFakeProvider(options: FakeProviderOptions): Promise<FakeProvider> {
  const { host = '127.0.0.1', port = 0, checkoutHostname = '127.0.0.1' } = options;
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  const getOrigin = (hostname: string): string => `http://${hostname}:${new URL(app.listeningOrigin).port}`;

  app.post<{ Body: PaymentLinkRequest }>('/payment-links', async ({ body, headers }, reply) => {
    if (headers.authorization !== `Bearer ${API_KEY}`) return reply.status(401).send();
    if (headers['idempotency-key'] !== body.purchaseId) return reply.status(400).send();
    await options.onLinkRequest?.(body);
    return reply.status(201).send({
      paymentId: getPaymentId(body.purchaseId),
      url: `${getOrigin(checkoutHostname)}/checkout/${body.purchaseId}/${body.amountCents}`,
    });
  });

  app.get<CheckoutRoute>('/checkout/:purchaseId/:amountCents', ({ params }, reply) =>
    reply.type('text/html').send(renderCheckoutPage({ amount: formatAmount(params.amountCents) })),
  );

  app.post<CheckoutRoute>('/checkout/:purchaseId/:amountCents', async ({ params, body: { type } }, reply) => {
    const { purchaseId, amountCents } = params;
    const data = { paymentId: getPaymentId(purchaseId), purchaseId, amountCents: Number(amountCents) };
    const body = JSON.stringify({ type, data } satisfies PaymentNotification);
    const response = await fetch(options.getNotifyUrl(), {
      method: 'POST',
      headers: signNotification(body),
      body,
    });
    const outcome = {
      text: response.ok ? OUTCOME_TEXTS[type] : `Valinho refused the notification: ${await response.text()}`,
      isSuccess: response.ok && type !== 'payment.failed',
    };
    return reply.type('text/html').send(renderCheckoutPage({ amount: formatAmount(amountCents), outcome }));
  });

  await app.listen({ host, port });
  return {
    app,
    environment: {
      PAYMENT_PROVIDER_URL: getOrigin('127.0.0.1'),
      PAYMENT_PROVIDER_API_KEY: API_KEY,
      PAYMENT_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
  };
}
