-- Incremented when content that the user's app may have cached is no longer visible.
ALTER TABLE users ADD content_version integer NOT NULL DEFAULT 0;
