CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0]
    USING ERRCODE = 'integrity_constraint_violation', CONSTRAINT = TG_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER transactions_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change('the ledger is append-only');
--> statement-breakpoint
CREATE TRIGGER vouchers_final_status
  BEFORE UPDATE ON vouchers
  FOR EACH ROW
  WHEN (
    OLD.status IN ('cancelled', 'expired')
    AND (NEW.status, NEW.balance_cents, NEW.redeemed_cents) <> (OLD.status, OLD.balance_cents, OLD.redeemed_cents)
  )
  EXECUTE FUNCTION reject_change('a cancelled or expired voucher keeps its status and amounts');
--> statement-breakpoint
CREATE TRIGGER vouchers_fixed_value
  BEFORE UPDATE OF value_cents, business_id, campaign_id, customer_user_id ON vouchers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change('value, business, campaign and customer are fixed at issue');
