-- name: GetNotificationPreferences :one
SELECT reminders_enabled, changes_enabled, lead_minutes FROM notification_preferences WHERE account_id = @account_id;

-- name: UpsertNotificationPreferences :exec
INSERT INTO notification_preferences (user_id, access_code_id, reminders_enabled, changes_enabled, lead_minutes)
VALUES (@user_id, @access_code_id, @reminders_enabled, @changes_enabled, @lead_minutes)
ON CONFLICT (account_id) DO UPDATE SET
    reminders_enabled = excluded.reminders_enabled,
    changes_enabled = excluded.changes_enabled,
    lead_minutes = excluded.lead_minutes;

-- name: DeleteDeviceTokenOfOtherSession :exec
DELETE FROM device_tokens WHERE token = @token AND session_id <> @session_id;

-- name: UpsertDeviceToken :exec
INSERT INTO device_tokens (session_id, account_id, platform, token)
VALUES (@session_id, @account_id, @platform, @token)
ON CONFLICT (session_id) DO UPDATE SET platform = excluded.platform, token = excluded.token;

-- name: DeleteDeviceToken :exec
DELETE FROM device_tokens WHERE session_id = @session_id;

-- The order of the rows keeps two replicas from deadlocking on the unique index. OFFSET 0 makes the
-- planner look up recipients per lesson, rather than expand the view for every lesson ever held.
-- name: InsertDueReminders :many
INSERT INTO notifications (course_id, lesson_id, account_id, student_id, kind, lesson_start, created_at)
SELECT lessons.course_id, lessons.id, recipients.account_id, recipients.student_id, 'reminder', lessons.scheduled_start, @now::timestamptz
FROM lessons
CROSS JOIN LATERAL (SELECT * FROM lesson_recipients WHERE lesson_recipients.lesson_id = lessons.id OFFSET 0) AS recipients
WHERE lessons.state = 'scheduled'
    AND lessons.scheduled_start > @now::timestamptz AND lessons.scheduled_start <= sqlc.arg(now)::timestamptz + interval '60 minutes'
    AND recipients.reminders_enabled
    AND lessons.scheduled_start <= sqlc.arg(now)::timestamptz + recipients.lead_minutes * interval '1 minute'
ORDER BY lessons.id, recipients.account_id
ON CONFLICT (lesson_id, account_id, lesson_start) WHERE kind = 'reminder' DO NOTHING
RETURNING course_id, account_id;

-- name: InsertLessonNotices :many
INSERT INTO notifications (course_id, lesson_id, account_id, student_id, kind, lesson_start, created_at)
SELECT DISTINCT ON (lessons.scheduled_start, lessons.id, recipients.account_id)
    lessons.course_id, lessons.id, recipients.account_id, recipients.student_id, @kind::text, lessons.scheduled_start, @now::timestamptz
FROM lessons
CROSS JOIN LATERAL (SELECT * FROM lesson_recipients WHERE lesson_recipients.lesson_id = lessons.id OFFSET 0) AS recipients
WHERE lessons.course_id = @course_id AND lessons.id = ANY(@lesson_ids::uuid[])
    AND lessons.scheduled_start > @now::timestamptz AND recipients.changes_enabled
ORDER BY lessons.scheduled_start DESC, lessons.id, recipients.account_id
RETURNING course_id, account_id;

-- name: ListNotifications :many
SELECT sqlc.embed(notifications), groups.name AS group_name
FROM notifications
JOIN lessons ON lessons.id = notifications.lesson_id
JOIN groups ON groups.id = lessons.group_id
WHERE notifications.account_id = @account_id AND notifications.course_id = @course_id AND notifications.id < @before_id
ORDER BY notifications.id DESC
LIMIT @row_limit::int;

-- name: CountUnreadNotifications :one
SELECT count(*)::int FROM notifications WHERE account_id = @account_id AND course_id = @course_id AND NOT is_read;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET is_read = true
WHERE account_id = @account_id AND course_id = @course_id AND id <= @last_id AND NOT is_read;

-- name: DeleteNotificationsBefore :exec
DELETE FROM notifications WHERE lesson_start < @cutoff;

-- name: ListUpcomingReminders :many
SELECT DISTINCT ON (lessons.scheduled_start, lessons.id)
    sqlc.embed(courses), lessons.id AS lesson_id, lessons.scheduled_start, groups.name AS group_name,
    students.id AS student_id, lesson_recipients.lead_minutes
FROM lesson_recipients
JOIN lessons ON lessons.id = lesson_recipients.lesson_id
JOIN groups ON groups.id = lessons.group_id
JOIN courses ON courses.id = lessons.course_id
LEFT JOIN students ON students.id = lesson_recipients.student_id
WHERE lesson_recipients.account_id = @account_id::uuid AND lesson_recipients.reminders_enabled
    AND lessons.state = 'scheduled'
    AND lessons.scheduled_start > sqlc.arg(now)::timestamptz + lesson_recipients.lead_minutes * interval '1 minute'
ORDER BY lessons.scheduled_start, lessons.id
LIMIT @row_limit::int;

-- name: ClaimPushDeliveries :many
SELECT push_deliveries.id, push_deliveries.attempt_count, device_tokens.platform, device_tokens.token,
    sqlc.embed(notifications), sqlc.embed(courses), groups.name AS group_name,
    lessons.state AS lesson_state, lessons.scheduled_start
FROM push_deliveries
JOIN device_tokens ON device_tokens.session_id = push_deliveries.session_id
JOIN notifications ON notifications.id = push_deliveries.notification_id
JOIN lessons ON lessons.id = notifications.lesson_id
JOIN groups ON groups.id = lessons.group_id
JOIN courses ON courses.id = notifications.course_id
WHERE push_deliveries.next_attempt_at <= @now
ORDER BY push_deliveries.id
LIMIT @row_limit::int
FOR UPDATE OF push_deliveries SKIP LOCKED;

-- name: DeletePushDeliveries :exec
DELETE FROM push_deliveries WHERE id = ANY(@ids::bigint[]);

-- The delay doubles from one minute, up to about an hour.
-- name: PostponePushDeliveries :exec
UPDATE push_deliveries
SET attempt_count = attempt_count + 1,
    next_attempt_at = sqlc.arg(now)::timestamptz + (1 << least(attempt_count, 6)) * interval '1 minute'
WHERE id = ANY(@ids::bigint[]);
