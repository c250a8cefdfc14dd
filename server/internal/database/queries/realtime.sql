-- name: PublishEvents :exec
SELECT pg_notify('course_events', payload) FROM unnest(@payloads::text[]) AS payload;
