CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"tax_id" text,
	"timezone" text NOT NULL,
	"currency" text DEFAULT 'BRL' NOT NULL,
	"pix_key" text,
	"pix_city" text,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"permissions" text[] NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "memberships_business_user_key" UNIQUE("business_id","user_id"),
	CONSTRAINT "memberships_role_check" CHECK ("memberships"."role" in ('owner', 'representative')),
	CONSTRAINT "memberships_status_check" CHECK ("memberships"."status" in ('invited', 'active', 'revoked')),
	CONSTRAINT "memberships_owner_permissions_check" CHECK ("memberships"."role" <> 'owner' or "memberships"."permissions" @> '{issue,validate,purchases,campaigns}')
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"color" text NOT NULL,
	"default_value_cents" integer NOT NULL,
	"terms" text NOT NULL,
	"min_spend_cents" integer,
	"max_per_use_cents" integer,
	"weekdays" smallint[],
	"expiry_date" date,
	"expires_at" timestamp (3) with time zone,
	"single_use" boolean NOT NULL,
	"validity_days" integer,
	"presentation_allowed" boolean NOT NULL,
	"starts_at" date NOT NULL,
	"ends_at" date,
	"status" text NOT NULL,
	CONSTRAINT "campaigns_business_id_key" UNIQUE("business_id","id"),
	CONSTRAINT "campaigns_status_check" CHECK ("campaigns"."status" in ('draft', 'active', 'closed')),
	CONSTRAINT "campaigns_value_check" CHECK ("campaigns"."default_value_cents" > 0),
	CONSTRAINT "campaigns_dates_check" CHECK ("campaigns"."ends_at" >= "campaigns"."starts_at"),
	CONSTRAINT "campaigns_validity_check" CHECK ("campaigns"."validity_days" is null or "campaigns"."expires_at" is null)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_user_id" uuid,
	"amount_cents" integer NOT NULL,
	"method" text NOT NULL,
	"provider_payment_id" text,
	"status" text NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_business_id_key" UNIQUE("business_id","id"),
	CONSTRAINT "purchases_amount_check" CHECK ("purchases"."amount_cents" > 0),
	CONSTRAINT "purchases_method_check" CHECK ("purchases"."method" in ('link', 'manual')),
	CONSTRAINT "purchases_status_check" CHECK ("purchases"."status" in ('pending', 'failed', 'confirmed', 'refunded'))
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"voucher_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"customer_user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"reason" text,
	"amount_cents" integer NOT NULL,
	"balance_after_cents" integer NOT NULL,
	"bill_cents" integer,
	"reverses_transaction_id" uuid,
	"reversed_type" text,
	"validated_cents" integer GENERATED ALWAYS AS (case when type = 'redeem' then amount_cents when reversed_type = 'redeem' then -amount_cents else 0 end) STORED NOT NULL,
	"actor_user_id" uuid,
	"local_date" date NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	CONSTRAINT "transactions_type_check" CHECK ("transactions"."type" in ('issue', 'redeem', 'cancel', 'reversal')),
	CONSTRAINT "transactions_reason_check" CHECK ("transactions"."reason" in ('single_use', 'cancelled_by_business', 'purchase_failed', 'purchase_refunded', 'business_closed', 'account_deleted', 'incorrect_amount', 'sale_cancelled', 'other')),
	CONSTRAINT "transactions_amounts_check" CHECK ("transactions"."amount_cents" > 0 and "transactions"."balance_after_cents" >= 0),
	CONSTRAINT "transactions_reversal_check" CHECK (num_nonnulls("transactions"."reverses_transaction_id", "transactions"."reversed_type") = case when "transactions"."type" = 'reversal' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"email" text,
	"phone" text,
	"display_name" text,
	"locale" text,
	"email_notifications_enabled" boolean DEFAULT true NOT NULL,
	"first_signed_in_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_key" UNIQUE("email"),
	CONSTRAINT "users_email_check" CHECK (("users"."email" is null) = ("users"."erased_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "present_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"voucher_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"scanned_at" timestamp (3) with time zone,
	"redeemable_until" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"business_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"customer_user_id" uuid NOT NULL,
	"is_customer_email_visible" boolean NOT NULL,
	"code" text NOT NULL,
	"value_cents" integer NOT NULL,
	"balance_cents" integer NOT NULL,
	"redeemed_cents" integer DEFAULT 0 NOT NULL,
	"category" text NOT NULL,
	"color" text NOT NULL,
	"terms" text NOT NULL,
	"min_spend_cents" integer,
	"max_per_use_cents" integer,
	"weekdays" smallint[],
	"expiry_date" date,
	"expires_at" timestamp (3) with time zone,
	"single_use" boolean NOT NULL,
	"presentation_allowed" boolean NOT NULL,
	"status" text NOT NULL,
	"purchase_id" uuid,
	"issued_by" uuid NOT NULL,
	CONSTRAINT "vouchers_code_key" UNIQUE("code"),
	CONSTRAINT "vouchers_business_id_key" UNIQUE("business_id","id"),
	CONSTRAINT "vouchers_amounts_check" CHECK ("vouchers"."value_cents" > 0 and "vouchers"."redeemed_cents" between 0 and "vouchers"."value_cents"),
	CONSTRAINT "vouchers_balance_check" CHECK (case
        when "vouchers"."status" in ('active', 'expired')
          then "vouchers"."balance_cents" > 0 and "vouchers"."balance_cents" = "vouchers"."value_cents" - "vouchers"."redeemed_cents"
        when "vouchers"."status" in ('used', 'cancelled') then "vouchers"."balance_cents" = 0
        else false
      end),
	CONSTRAINT "vouchers_expiry_check" CHECK (("vouchers"."expires_at" is null) = ("vouchers"."expiry_date" is null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_customer_user_id_users_id_fk" FOREIGN KEY ("customer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_reverses_transaction_id_transactions_id_fk" FOREIGN KEY ("reverses_transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_voucher_fk" FOREIGN KEY ("business_id","voucher_id") REFERENCES "public"."vouchers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "present_tokens" ADD CONSTRAINT "present_tokens_voucher_id_vouchers_id_fk" FOREIGN KEY ("voucher_id") REFERENCES "public"."vouchers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_customer_user_id_users_id_fk" FOREIGN KEY ("customer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_campaign_fk" FOREIGN KEY ("business_id","campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_purchase_fk" FOREIGN KEY ("business_id","purchase_id") REFERENCES "public"."purchases"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_owner_key" ON "memberships" USING btree ("business_id") WHERE "memberships"."role" = 'owner';--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "transactions_voucher_index" ON "transactions" USING btree ("voucher_id","sequence_number");--> statement-breakpoint
CREATE INDEX "transactions_customer_index" ON "transactions" USING btree ("customer_user_id","id");--> statement-breakpoint
CREATE INDEX "transactions_business_day_index" ON "transactions" USING btree ("business_id","local_date","id");--> statement-breakpoint
CREATE INDEX "transactions_validated_index" ON "transactions" USING btree ("business_id","local_date","validated_cents") WHERE "transactions"."validated_cents" <> 0;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_idempotency_key" ON "transactions" USING btree ("business_id","actor_user_id","type","idempotency_key") WHERE "transactions"."idempotency_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_reversal_key" ON "transactions" USING btree ("reverses_transaction_id") WHERE "transactions"."reverses_transaction_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_issue_key" ON "transactions" USING btree ("voucher_id") WHERE "transactions"."type" = 'issue';--> statement-breakpoint
CREATE INDEX "users_phone_index" ON "users" USING btree ("phone") WHERE "users"."phone" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_customer_index" ON "vouchers" USING btree ("customer_user_id","id");--> statement-breakpoint
CREATE INDEX "vouchers_campaign_index" ON "vouchers" USING btree ("campaign_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vouchers_purchase_key" ON "vouchers" USING btree ("purchase_id") WHERE "vouchers"."purchase_id" is not null and "vouchers"."status" <> 'cancelled';