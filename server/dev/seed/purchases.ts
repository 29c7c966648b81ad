import type { Member } from '../../src/modules/auth/sessions.ts';
import { createPurchase } from '../../src/modules/purchases/create.ts';
import { applyOwnerDecision } from '../../src/modules/purchases/decisions.ts';
import type { NewPurchase, Purchase } from '../../src/modules/purchases/schemas.ts';
import { updatePixSettings } from '../../src/modules/purchases/settings.ts';
import { NO_IDEMPOTENCY } from '../../src/utils/idempotency.ts';
import { PEOPLE } from './people.ts';
import type { Seeder } from './seeder.ts';

/** Gives the business a Pix key and a purchase in each status. */
export async function seedPurchases(seeder: Seeder, owner: Member, campaignId: string): Promise<void> {
  const { context } = seeder;
  const addPurchase = (purchase: NewPurchase): Promise<Purchase> =>
    createPurchase(context, owner, purchase, NO_IDEMPOTENCY);
  await updatePixSettings(context, owner, { pixKey: 'pix@example.com', pixCity: 'Belo Horizonte' });

  seeder.setTimeAgo({ days: 5, minutes: 140 });
  const returnedPurchase = await addPurchase({
    amountCents: 8000,
    method: 'manual',
    tenderType: 'card',
    isConfirmed: true,
    customerEmail: PEOPLE.rafael.email,
    autoIssue: { campaignId },
  });
  seeder.setTimeAgo({ days: 4, minutes: 65 });
  await applyOwnerDecision(context, owner, returnedPurchase.id, 'refunded');

  seeder.setTimeAgo({ days: 3, minutes: 210 });
  const unpaidPurchase = await addPurchase({ amountCents: 4500, method: 'manual', tenderType: 'pix' });
  await applyOwnerDecision(context, owner, unpaidPurchase.id, 'failed');

  seeder.setTimeAgo({ days: 1, minutes: 95 });
  await addPurchase({
    amountCents: 15_000,
    method: 'manual',
    tenderType: 'cash',
    isConfirmed: true,
    customerEmail: PEOPLE.bia.email,
    autoIssue: { campaignId, recipientEmail: PEOPLE.joao.email },
  });

  if (context.paymentProvider) {
    seeder.setTimeAgo({ minutes: 52 });
    await addPurchase({
      amountCents: 10_000,
      method: 'link',
      customerEmail: PEOPLE.joao.email,
      autoIssue: { campaignId },
    });
  }

  seeder.setTimeAgo({ minutes: 14 });
  await addPurchase({
    amountCents: 6000,
    method: 'manual',
    tenderType: 'pix',
    customerEmail: PEOPLE.bia.email,
    autoIssue: { campaignId },
  });
}
