-- Validates and stores one batch of uploads. Returns each upload's id and error code, in order.
WITH validated AS (
    SELECT
        upload.*,
        CASE
            WHEN least(upload.ended_at, upload.scheduled_end_at) < upload.started_at
                THEN 'end_before_start'
            WHEN (upload.ended_at IS NULL) <> (upload.end_reason IS NULL)
                THEN 'end_incomplete'
            WHEN upload.started_at >= :removed_at THEN 'started_after_removal'
            WHEN NOT EXISTS (
                SELECT FROM block
                WHERE block.id = upload.block_id AND block.organisation_id = :organisation_id
            ) THEN 'block_not_found'
            WHEN NOT EXISTS (
                SELECT FROM device
                WHERE device.id = upload.device_id AND device.member_id = :member_id
            ) OR upload.device_id <> :token_device_id THEN 'device_not_registered'
        END AS error_code
    FROM json_populate_recordset(NULL::lock_session, :uploads) WITH ORDINALITY AS upload
),

saved AS (
    INSERT INTO lock_session AS stored (
        id, organisation_id, member_id, device_id, block_id,
        started_at, start_method, scheduled_end_at, hard_end_at,
        ended_at, end_reason, end_method, is_end_estimated, reported_active_at,
        interrupted, clock_changed
    )
    -- ON CONFLICT cannot update a row twice, so uploads that share an id are merged first.
    -- Ordering by id also keeps concurrent batches from deadlocking.
    SELECT DISTINCT ON (id)
        id, :organisation_id, :member_id, device_id, block_id,
        started_at, start_method, scheduled_end_at, started_at + :max_duration,
        CASE WHEN ended_at IS NOT NULL THEN least(ended_at, started_at + :max_duration) END,
        end_reason, end_method, false,
        CASE WHEN ended_at IS NULL THEN CAST(:now AS timestamptz) END,
        bool_or(interrupted) OVER (PARTITION BY id), bool_or(clock_changed) OVER (PARTITION BY id)
    FROM validated
    WHERE error_code IS NULL
    ORDER BY id, ended_at IS NULL, ordinality
    ON CONFLICT (id) DO UPDATE SET
        -- An end that the phone has reported is final. Any upload replaces an estimated one.
        ended_at = CASE WHEN stored.ended_at IS NULL OR stored.is_end_estimated
            THEN excluded.ended_at ELSE stored.ended_at END,
        end_reason = CASE WHEN stored.ended_at IS NULL OR stored.is_end_estimated
            THEN excluded.end_reason ELSE stored.end_reason END,
        end_method = CASE WHEN stored.ended_at IS NULL OR stored.is_end_estimated
            THEN excluded.end_method ELSE stored.end_method END,
        is_end_estimated = false,
        reported_active_at = greatest(stored.reported_active_at, excluded.reported_active_at),
        interrupted = stored.interrupted OR excluded.interrupted,
        clock_changed = stored.clock_changed OR excluded.clock_changed
    WHERE (stored.member_id, stored.device_id, stored.block_id, stored.started_at)
        = (excluded.member_id, excluded.device_id, excluded.block_id, excluded.started_at)
    RETURNING id, device_id
),

contacted AS (
    UPDATE device SET last_seen_at = :now
    WHERE member_id = :member_id AND id IN (SELECT device_id FROM saved)
)

SELECT
    validated.id,
    coalesce(error_code, CASE WHEN saved.id IS NULL THEN 'session_id_conflict' END) AS error_code
FROM validated
LEFT JOIN saved ON saved.id = validated.id
-- Notifying the panels here saves a round trip.
CROSS JOIN pg_notify(:event_channel, :live_locks_topic)
ORDER BY ordinality
