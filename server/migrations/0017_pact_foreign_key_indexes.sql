-- Deleting a pact cascades to these tables, and would otherwise scan them whole.
CREATE INDEX ON cheers (pact_id);
CREATE INDEX ON inbox_items (pact_id);
