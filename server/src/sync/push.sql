-- Stores a batch for account $1, given as the parallel arrays $2 to $7.
-- Returns no row when the account does not exist.
WITH account AS (
    -- The row lock lasts until commit, so an account's versions become visible in order.
    UPDATE accounts
    SET version = version + cardinality($2::text[])
    WHERE id = $1
    RETURNING version - cardinality($2::text[]) AS previous_version, version
),
upsert AS (
    INSERT INTO sync_records AS stored
        (account_id, record_type, id, updated_at, deleted, recorded_on, payload, version)
    SELECT $1, record_type, id, updated_at, deleted, nullif(recorded_on, '')::date, payload,
        previous_version + ordinal
    FROM account,
        unnest($2::text[], $3::text[], $4::bigint[], $5::boolean[], $6::text[], $7::bytea[])
        WITH ORDINALITY AS batch (record_type, id, updated_at, deleted, recorded_on, payload, ordinal)
    ON CONFLICT (account_id, record_type, id) DO UPDATE
    SET updated_at = excluded.updated_at,
        deleted = excluded.deleted,
        recorded_on = excluded.recorded_on,
        payload = excluded.payload,
        version = excluded.version
    WHERE excluded.updated_at > stored.updated_at
)
SELECT previous_version, version FROM account
