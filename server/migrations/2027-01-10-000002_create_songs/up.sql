CREATE TABLE songs (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    account_revision bigint NOT NULL,
    -- Validated JSON as text, not jsonb: a pull sends it verbatim and no query reads into it.
    song_json text NOT NULL,
    version_json text NOT NULL,
    -- When the server stored the tombstone; NULL for a live song.
    deleted_at timestamptz,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, account_revision)
);

CREATE INDEX songs_deleted_at_index ON songs (deleted_at) WHERE deleted_at IS NOT NULL;

-- One row that names the database's history. It changes when a backup is restored.
CREATE TABLE database_epoch (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    epoch uuid NOT NULL
);

INSERT INTO database_epoch (epoch) VALUES (gen_random_uuid());
