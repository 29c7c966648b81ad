import type { Context } from '../../src/context.ts';
import { users } from '../../src/db/schema/users.ts';
import type { Member } from '../../src/modules/auth/sessions.ts';
import type { PersonKey } from './people.ts';
import { seedPurchases } from './purchases.ts';
import { Seeder } from './seeder.ts';

const REGULAR_CUSTOMERS: PersonKey[] = ['joao', 'bia', 'rafael'];
/** One row per day, oldest first, with one debit per regular customer. */
const WEEK_DEBITS_CENTS = [
  [1850, 2400, 990],
  [3200, 1450, 2780],
  [1200, 890, 1650],
  [4150, 2300, 1990],
  [5600, 3890, 4200],
  [4480, 2950, 3600],
  [3490, 2750, 4100],
];

/** Gives the café a week of debits, for its dashboard. */
async function seedWeekOfDebits(
  seeder: Seeder,
  owner: Member,
  cashier: Member,
  campaignId: string,
): Promise<void> {
  seeder.setTimeAgo({ days: 8 });
  const regularVouchers = [];
  for (const customer of REGULAR_CUSTOMERS) {
    regularVouchers.push(await seeder.issueVoucher(owner, customer, { campaignId, valueCents: 30_000 }));
  }
  for (const [dayIndex, amountsCents] of WEEK_DEBITS_CENTS.entries()) {
    for (const [customerIndex, voucher] of regularVouchers.entries()) {
      seeder.setTimeAgo({ days: WEEK_DEBITS_CENTS.length - 1 - dayIndex, minutes: 30 - customerIndex * 11 });
      await seeder.redeemVoucher(
        customerIndex === 0 ? owner : cashier,
        voucher,
        amountsCents[customerIndex] ?? 0,
      );
    }
  }
}

export async function seedDatabaseIfEmpty(context: Context): Promise<void> {
  if ((await context.database.$count(users)) > 0) return;
  const seeder = new Seeder(context);

  seeder.setTimeAgo({ days: 40 });
  await seeder.createPeople();
  const cafe = await seeder.createBusiness('helena', 'Café Aurora');
  const bookshop = await seeder.createBusiness('otavio', 'Livraria Farol');
  const studio = await seeder.createBusiness('otavio', 'Studio Onda');
  const cashier = await seeder.addRepresentative(cafe, 'caio', ['validate']);

  const cafeGift = await seeder.createCampaign(cafe, {
    name: 'Cartão-presente',
    category: 'gift',
    color: '#A21C6B',
    defaultValueCents: 10_000,
    validityDays: 90,
  });
  const birthday = await seeder.createCampaign(cafe, {
    name: 'Mimo de aniversário',
    category: 'food',
    color: '#0F766E',
    defaultValueCents: 5000,
    terms: 'Válido para consumo no salão. Não pode ser trocado por dinheiro.',
    rules: { minSpendCents: 2500, maxPerUseCents: 2000 },
    validityDays: 13,
  });
  await seeder.createCampaign(cafe, {
    name: 'Festival de inverno',
    category: 'food',
    color: '#6B3F23',
    defaultValueCents: 2500,
    status: 'draft',
  });
  const bookGift = await seeder.createCampaign(bookshop, {
    name: 'Vale-livro',
    category: 'books',
    color: '#B83A26',
    defaultValueCents: 12_000,
    validityDays: 180,
  });
  const welcome = await seeder.createCampaign(studio, {
    name: 'Crédito de boas-vindas',
    category: 'fitness',
    color: '#B9C4FA',
    defaultValueCents: 8000,
  });

  // Marina's wallet: expired, used, cancelled, restricted, and three that she can spend.
  await seeder.issueVoucher(bookshop, 'marina', {
    campaignId: bookGift,
    valueCents: 3000,
    rules: { expiryDate: seeder.getDateFromToday(-10) },
  });
  seeder.setTimeAgo({ days: 20 });
  const singleUseVoucher = await seeder.issueVoucher(cafe, 'marina', {
    campaignId: cafeGift,
    valueCents: 4000,
    rules: { singleUse: true },
  });
  await seeder.redeemVoucher(cashier, singleUseVoucher, 3650);
  await seeder.cancelVoucher(studio, await seeder.issueVoucher(studio, 'marina', { campaignId: welcome }));
  seeder.setTimeAgo({ days: 12 });
  await seeder.issueVoucher(cafe, 'marina', {
    campaignId: cafeGift,
    valueCents: 6000,
    presentationAllowed: false,
  });
  const studioVoucher = await seeder.issueVoucher(studio, 'marina', { campaignId: welcome });
  await seeder.redeemVoucher(studio, studioVoucher, 3450);
  seeder.setTimeAgo({ days: 9 });
  await seeder.issueVoucher(bookshop, 'marina', {
    campaignId: bookGift,
    rules: { weekdays: [1, 2, 3, 4, 5], expiryDate: seeder.getDateFromToday(170) },
  });
  seeder.setTimeAgo({ days: 8 });
  const birthdayVoucher = await seeder.issueVoucher(cafe, 'marina', { campaignId: birthday });

  await seedWeekOfDebits(seeder, cafe, cashier, cafeGift);
  await seedPurchases(seeder, cafe, cafeGift);
  seeder.setTimeAgo({ minutes: 3 });
  await seeder.redeemVoucher(cashier, birthdayVoucher, 2000, 3490);
}
