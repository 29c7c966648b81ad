import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getOnlyRow, runInTransaction } from '../../src/db/database.ts';
import { memberships, type Permission } from '../../src/db/schema/businesses.ts';
import { users } from '../../src/db/schema/users.ts';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import { authenticateSession, createSession, type Member } from '../../src/modules/auth/sessions.ts';
import { createBusiness } from '../../src/modules/businesses/service.ts';
import type { NewCampaign } from '../../src/modules/campaigns/schemas.ts';
import { createCampaign } from '../../src/modules/campaigns/service.ts';
import { recordCancellations } from '../../src/modules/ledger/cancel.ts';
import { createPresentToken } from '../../src/modules/redemptions/present-tokens.ts';
import { redeemVoucher } from '../../src/modules/redemptions/service.ts';
import { issueVoucher } from '../../src/modules/vouchers/issue.ts';
import type { BusinessVoucher, NewVoucher } from '../../src/modules/vouchers/schemas.ts';
import { NO_IDEMPOTENCY } from '../../src/utils/idempotency.ts';
import { addLocalDays, getLocalDate } from '../../src/utils/local-date.ts';
import { createManualClock, type ManualClock } from '../manual-clock.ts';
import { PEOPLE, type PersonKey } from './people.ts';

const TIMEZONE = 'America/Sao_Paulo';

/** Writes sample data through the real services, on a clock that can be set to the past. */
export class Seeder {
  readonly context: Context;
  private readonly clock: ManualClock;
  private readonly startTime: Date;

  constructor(context: Context) {
    this.startTime = context.clock.getTime();
    this.clock = createManualClock(this.startTime);
    this.context = { ...context, clock: this.clock };
  }

  setTimeAgo({ days = 0, minutes = 0 }: { days?: number; minutes?: number }): void {
    this.clock.setTime(subMinutes(this.startTime, days * 24 * 60 + minutes));
  }

  getDateFromToday(dayCount: number): string {
    return addLocalDays(getLocalDate(this.startTime, TIMEZONE), dayCount);
  }

  async createPeople(): Promise<void> {
    const now = this.clock.getTime();
    const rows = Object.values(PEOPLE).map((person) => ({ ...person, createdAt: now, firstSignedInAt: now }));
    await this.context.database.insert(users).values(rows);
  }

  async createBusiness(owner: PersonKey, name: string): Promise<Member> {
    const userId = await this.getUserId(owner);
    const business = await createBusiness(this.context, userId, { name, timezone: TIMEZONE });
    return this.getMember(userId, business.id);
  }

  async addRepresentative(
    { businessId }: Member,
    person: PersonKey,
    permissions: Permission[],
  ): Promise<Member> {
    const userId = await this.getUserId(person);
    await this.context.database.insert(memberships).values({
      businessId,
      userId,
      permissions,
      role: 'representative',
      status: 'active',
      createdAt: this.clock.getTime(),
    });
    return this.getMember(userId, businessId);
  }

  async createCampaign(member: Member, campaign: NewCampaign): Promise<string> {
    return (await createCampaign(this.context, member, { status: 'active', ...campaign })).id;
  }

  issueVoucher(member: Member, customer: PersonKey, voucher: NewVoucher): Promise<BusinessVoucher> {
    return issueVoucher(
      this.context,
      member,
      { ...voucher, customerEmail: PEOPLE[customer].email },
      NO_IDEMPOTENCY,
    );
  }

  async redeemVoucher(
    member: Member,
    voucher: BusinessVoucher,
    amountCents: number,
    billCents?: number,
  ): Promise<void> {
    const { token } = await createPresentToken(this.context, voucher.customerUserId, voucher.id);
    await redeemVoucher(this.context, member, { token, amountCents, billCents }, NO_IDEMPOTENCY);
  }

  async cancelVoucher(member: Member, voucher: BusinessVoucher): Promise<void> {
    await runInTransaction(this.context.database, (transaction) =>
      recordCancellations(transaction, eq(vouchers.id, voucher.id), {
        reason: 'cancelled_by_business',
        actorUserId: member.userId,
        now: this.clock.getTime(),
      }),
    );
  }

  private async getUserId(person: PersonKey): Promise<string> {
    const rows = await this.context.database
      .select()
      .from(users)
      .where(eq(users.email, PEOPLE[person].email));
    return getOnlyRow(rows).id;
  }

  private async getMember(userId: string, businessId: string): Promise<Member> {
    const token = await createSession(this.context.database, userId, this.clock.getTime());
    const { member } = await authenticateSession(this.context, token, businessId);
    if (!member) throw new Error(`User ${userId} is not an active member of business ${businessId}`);
    return member;
  }
}
