-- A user's streak through a past date, so that reading it does not grow with the history. It is
-- derived from round_days and check_ins, and any row can be deleted.
CREATE TABLE streak_checkpoints (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Counts the changes to the user's past. A checkpoint computed before a change is not stored.
  revision integer NOT NULL,
  -- Null when the whole history must be read again.
  through_date date,
  count integer,
  last_kept_date date
);

CREATE FUNCTION invalidate_streak_checkpoint() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed record := coalesce(NEW, OLD);
BEGIN
  -- Selects no row while the user is being deleted.
  INSERT INTO streak_checkpoints AS stored (user_id, revision)
  SELECT id, 1 FROM users WHERE id = changed.user_id
  ON CONFLICT (user_id) DO UPDATE SET
    revision = stored.revision + 1,
    through_date = CASE WHEN stored.through_date < changed.date THEN stored.through_date END;
  RETURN NULL;
END
$$;

-- Every change that can reach a date whose window has closed.
CREATE TRIGGER late_check_in AFTER INSERT ON check_ins
  FOR EACH ROW WHEN (NEW.is_synced_later) EXECUTE FUNCTION invalidate_streak_checkpoint();
CREATE TRIGGER judged_or_undone_check_in AFTER UPDATE OF status OR DELETE ON check_ins
  FOR EACH ROW EXECUTE FUNCTION invalidate_streak_checkpoint();
CREATE TRIGGER excused_day AFTER UPDATE OF off_reason ON round_days
  FOR EACH ROW WHEN (NEW.off_reason = 'excused') EXECUTE FUNCTION invalidate_streak_checkpoint();
