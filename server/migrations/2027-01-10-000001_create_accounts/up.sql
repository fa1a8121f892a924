CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    -- Incremented under this row's lock by every song write, so its order is commit order.
    revision bigint NOT NULL DEFAULT 0,
    -- The highest account revision among purged tombstones. Cursors below it have expired.
    purged_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    secret_hash text NOT NULL,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_id_index ON sessions (account_id);

-- Keyed by address, because the account exists only after its first verified code.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    -- A hash of the limit's name and its subject, an email or IP address.
    bucket uuid PRIMARY KEY,
    hit_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
