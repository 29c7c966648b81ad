import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { isLoopbackUrl, type Config } from '../../config.ts';
import { ApiError } from '../../errors.ts';
import { idSchema, textSchema } from '../../utils/schemas.ts';

export interface PaymentLinkRequest {
  purchaseId: string;
  businessId: string;
  amountCents: number;
  currency: 'BRL';
}

export interface PaymentLink {
  paymentId: string;
  url: string;
}

const paymentIdSchema = textSchema.min(1).max(255);

const paymentNotificationSchema = z.object({
  type: z.enum(['payment.approved', 'payment.failed', 'payment.refunded']),
  data: z.object({ paymentId: paymentIdSchema, purchaseId: idSchema, amountCents: z.int32().min(0) }),
});

export type PaymentNotification = z.output<typeof paymentNotificationSchema>;

export interface PaymentProvider {
  /** Returns the same link for the same `purchaseId`. Rejects on any failure or timeout. */
  createPaymentLink(request: PaymentLinkRequest): Promise<PaymentLink>;
  /** Throws `invalid_signature` unless the provider signed `rawBody`. */
  parseNotification(rawBody: Buffer, headers: Record<string, string>): PaymentNotification;
}

/** Inside the app's 10 s request timeout, so that the member sees the cause. */
const PROVIDER_TIMEOUT_MS = 6_000;

/** Speaks the protocol in docs/purchases.md. Returns undefined when no provider is configured. */
export function createHttpPaymentProvider(
  config: Config,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): PaymentProvider | undefined {
  const { PAYMENT_PROVIDER_URL, PAYMENT_PROVIDER_API_KEY, PAYMENT_WEBHOOK_SECRET } = config;
  if (!PAYMENT_PROVIDER_URL || !PAYMENT_PROVIDER_API_KEY || !PAYMENT_WEBHOOK_SECRET) return undefined;

  const webhook = new Webhook(PAYMENT_WEBHOOK_SECRET);
  const paymentLinkSchema = z.object({
    paymentId: paymentIdSchema,
    // The length limit keeps the link within a QR code that a phone can scan.
    url: z.url({ protocol: isLoopbackUrl(PAYMENT_PROVIDER_URL) ? /^https?$/ : /^https$/ }).max(1000),
  });

  return {
    async createPaymentLink(request) {
      const response = await fetch(`${PAYMENT_PROVIDER_URL.replace(/\/$/, '')}/payment-links`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${PAYMENT_PROVIDER_API_KEY}`,
          'content-type': 'application/json',
          'idempotency-key': request.purchaseId,
        },
        body: JSON.stringify(request),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        // The logger keeps an error's `code` and omits its message.
        throw Object.assign(new Error(`POST /payment-links returned status ${response.status}`), {
          code: `HTTP_${response.status}`,
        });
      }
      return paymentLinkSchema.parse(await response.json());
    },

    parseNotification(rawBody, headers) {
      try {
        return paymentNotificationSchema.parse(webhook.verify(rawBody, headers));
      } catch (error) {
        if (error instanceof WebhookVerificationError) throw new ApiError('invalid_signature');
        const problem = error instanceof z.ZodError ? z.prettifyError(error) : 'The body must be JSON.';
        throw new ApiError('invalid_request', { message: problem });
      }
    },
  };
}
