CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_name" text GENERATED ALWAYS AS (' ' || lower(regexp_replace(normalize(replace(display_name, '-', ' '), nfd), '[\u0300-\u036f\u2019''.]', '', 'g'))) STORED;--> statement-breakpoint
CREATE INDEX "users_search_name_index" ON "users" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "vouchers_status_index" ON "vouchers" USING btree ("business_id","status","id");--> statement-breakpoint
CREATE INDEX "vouchers_code_suffix_index" ON "vouchers" USING btree ("business_id",right("code", 4));--> statement-breakpoint
CREATE INDEX "vouchers_active_expiry_index" ON "vouchers" USING btree ("expires_at") WHERE "vouchers"."status" = 'active' and "vouchers"."expires_at" is not null;