// @generated automatically by Diesel CLI.

diesel::table! {
    accounts (id) {
        id -> Uuid,
        email -> Text,
        revision -> Int8,
        purged_revision -> Int8,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    database_epoch (singleton) {
        singleton -> Bool,
        epoch -> Uuid,
    }
}

diesel::table! {
    rate_limits (bucket) {
        bucket -> Uuid,
        hit_count -> Int4,
        window_ends_at -> Timestamptz,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        account_id -> Uuid,
        secret_hash -> Text,
        last_used_at -> Timestamptz,
    }
}

diesel::table! {
    sign_in_codes (email) {
        email -> Text,
        code_hash -> Text,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    songs (account_id, id) {
        account_id -> Uuid,
        id -> Uuid,
        account_revision -> Int8,
        song_json -> Text,
        version_json -> Text,
        deleted_at -> Nullable<Timestamptz>,
    }
}

diesel::joinable!(sessions -> accounts (account_id));
diesel::joinable!(songs -> accounts (account_id));

diesel::allow_tables_to_appear_in_same_query!(
    accounts,
    database_epoch,
    rate_limits,
    sessions,
    sign_in_codes,
    songs,
);
