CREATE TABLE "daily_movements" (
	"business_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"campaign_id" uuid NOT NULL,
	"issued_cents" bigint NOT NULL,
	"issued_count" bigint NOT NULL,
	"redeemed_cents" bigint NOT NULL,
	"reversed_cents" bigint NOT NULL,
	"cancelled_cents" bigint NOT NULL,
	"unused_remainder_cents" bigint NOT NULL,
	"expired_cents" bigint NOT NULL,
	"validated_cents" bigint NOT NULL,
	CONSTRAINT "daily_movements_business_id_local_date_campaign_id_pk" PRIMARY KEY("business_id","local_date","campaign_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "has_voucher" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "purchases" SET "has_voucher" = true WHERE "id" IN (SELECT "purchase_id" FROM "vouchers" WHERE "status" <> 'cancelled');--> statement-breakpoint
CREATE INDEX "purchases_unlinked_index" ON "purchases" USING btree ("business_id","id") WHERE not "purchases"."has_voucher" and "purchases"."status" in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "purchases_voucher_pending_index" ON "purchases" USING btree ("business_id","id") WHERE not "purchases"."has_voucher" and "purchases"."status" = 'confirmed' and "purchases"."auto_issue_campaign_id" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_expiry_date_index" ON "vouchers" USING btree ("business_id","expiry_date") WHERE "vouchers"."expiry_date" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_purchase_index" ON "vouchers" USING btree ("purchase_id") WHERE "vouchers"."purchase_id" is not null;