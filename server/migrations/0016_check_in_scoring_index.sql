-- Scoring reads every check-in of a round, and these lie on as many heap pages. With the two
-- included columns it reads the index alone.
ALTER TABLE check_ins
  DROP CONSTRAINT check_ins_participant_id_date_key,
  ADD CONSTRAINT check_ins_participant_id_date_key
    UNIQUE (participant_id, date) INCLUDE (status, weight_pct_change);
