-- name: InsertSession :one
INSERT INTO sessions (user_id, access_code_id, secret_hash, created_at, expires_at)
VALUES (@user_id, @access_code_id, @secret_hash, @created_at, @expires_at)
RETURNING *;

-- name: LockSession :one
SELECT * FROM sessions WHERE id = @id FOR NO KEY UPDATE;

-- name: RotateSessionSecret :exec
UPDATE sessions
SET secret_hash = @secret_hash, previous_secret_hash = @previous_secret_hash, expires_at = @expires_at
WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteAccessCodeSessions :exec
DELETE FROM sessions WHERE access_code_id = ANY(@access_code_ids::uuid[]);

-- name: DeleteSessionsExpiredBefore :exec
DELETE FROM sessions WHERE expires_at < @cutoff;

-- The row lock orders a sign-in against a revocation.
-- name: UseAccessCodeByHash :one
UPDATE access_codes SET last_used_at = @now::timestamptz
WHERE code_hash = @code_hash AND revoked_at IS NULL
RETURNING id;

-- name: UpdateAccessCodeLastUse :exec
UPDATE access_codes SET last_used_at = @now::timestamptz WHERE id = @id;

-- name: LockCodeAttempts :exec
SELECT pg_advisory_xact_lock(1, hashtext(@client_address::text)), pg_advisory_xact_lock(2, hashtext(@device_id::text));

-- name: ListDeviceCodeFailures :many
SELECT failed_at FROM code_failures WHERE device_id = @device_id ORDER BY failed_at DESC LIMIT @row_limit::int;

-- name: ListAddressCodeFailures :many
SELECT failed_at FROM code_failures WHERE client_address = @client_address ORDER BY failed_at DESC LIMIT @row_limit::int;

-- name: InsertCodeFailure :exec
INSERT INTO code_failures (device_id, client_address, failed_at) VALUES (@device_id, @client_address, @failed_at);

-- name: DeleteCodeFailuresBefore :exec
DELETE FROM code_failures WHERE failed_at < @cutoff;
