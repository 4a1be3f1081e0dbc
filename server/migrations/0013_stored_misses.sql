-- The dated misses behind miss_count, stored with it, so that a closed recap never changes.
ALTER TABLE participants ADD misses jsonb;
