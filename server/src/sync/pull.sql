-- Returns the records of account $1 after version $2: at most $3 rows and $4 payload bytes.
SELECT record_type, id, version, payload, has_successor
FROM (
    SELECT *,
        row_number() OVER by_version AS row_count,
        sum(octet_length(payload)) OVER by_version AS byte_count,
        lead(version) OVER by_version IS NOT NULL AS has_successor
    FROM (
        SELECT record_type, id, version, payload
        FROM sync_records
        WHERE account_id = $1 AND version > $2
        ORDER BY version
        -- The subquery hides the limit from the planner. Otherwise, expecting fewer rows than that,
        -- it reads and sorts all of the account's remaining records for every page.
        LIMIT (SELECT $3 + 1)
    ) AS candidates
    WINDOW by_version AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
) AS measured
WHERE row_count <= $3 AND byte_count <= $4
ORDER BY version
