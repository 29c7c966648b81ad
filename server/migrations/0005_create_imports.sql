CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"business_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"actor_user_id" uuid NOT NULL,
	"row_count" integer NOT NULL,
	"total_cents" bigint NOT NULL,
	"deferred_mail_count" integer NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	CONSTRAINT "imports_idempotency_key" UNIQUE("business_id","actor_user_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_campaign_fk" FOREIGN KEY ("business_id","campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE no action ON UPDATE no action;