ALTER TABLE "purchases" ADD COLUMN "is_customer_email_visible" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "tender_type" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "payment_url" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "mismatched_amount_cents" integer;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "refunded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "auto_issue_campaign_id" uuid;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "auto_issue_value_cents" integer;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "auto_issue_user_id" uuid;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "created_by" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "idempotency_key" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "request_hash" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_auto_issue_user_id_users_id_fk" FOREIGN KEY ("auto_issue_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_campaign_fk" FOREIGN KEY ("business_id","auto_issue_campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_status_index" ON "purchases" USING btree ("business_id","status","id");--> statement-breakpoint
CREATE INDEX "purchases_customer_index" ON "purchases" USING btree ("customer_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_idempotency_key" ON "purchases" USING btree ("business_id","created_by","idempotency_key") WHERE "purchases"."idempotency_key" is not null;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_tender_type_check" CHECK ("purchases"."tender_type" in ('cash', 'pix', 'card'));--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_auto_issue_check" CHECK (num_nonnulls("purchases"."auto_issue_campaign_id", "purchases"."auto_issue_value_cents", "purchases"."auto_issue_user_id") in (0, 3));