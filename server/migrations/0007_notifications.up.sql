-- An account is a Google user or an access code. account_id is the id of whichever it is.

-- An account without a row has the defaults of lesson_recipients.
CREATE TABLE notification_preferences (
    user_id           uuid UNIQUE REFERENCES users ON DELETE CASCADE,
    access_code_id    uuid UNIQUE REFERENCES access_codes ON DELETE CASCADE,
    account_id        uuid PRIMARY KEY GENERATED ALWAYS AS (coalesce(user_id, access_code_id)) STORED,
    reminders_enabled boolean NOT NULL,
    changes_enabled   boolean NOT NULL,
    lead_minutes      integer NOT NULL CHECK (lead_minutes IN (15, 30, 60)),
    CHECK (num_nonnulls(user_id, access_code_id) = 1)
);

-- A token belongs to the session that registered it last.
CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    account_id uuid NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    token      text NOT NULL UNIQUE
);
CREATE INDEX device_tokens_account_index ON device_tokens (account_id);

-- The inbox. The lesson's start is stored as it was, since the lesson may move later.
CREATE TABLE notifications (
    id           bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    course_id    uuid NOT NULL,
    lesson_id    uuid NOT NULL,
    account_id   uuid NOT NULL,
    -- For an access code, one of its students on the lesson's roster.
    student_id   uuid,
    kind         text NOT NULL CHECK (kind IN ('reminder', 'cancelled', 'moved', 'restored')),
    lesson_start timestamptz NOT NULL,
    created_at   timestamptz NOT NULL,
    is_read      boolean NOT NULL DEFAULT false,
    FOREIGN KEY (course_id, lesson_id) REFERENCES lessons (course_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX notifications_reminder_key ON notifications (lesson_id, account_id, lesson_start) WHERE kind = 'reminder';
CREATE INDEX notifications_lesson_index ON notifications (lesson_id);
CREATE INDEX notifications_inbox_index ON notifications (account_id, course_id, id);

-- The outbox: one row per notification and device, deleted once it is sent or too late.
CREATE TABLE push_deliveries (
    id              bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    notification_id bigint NOT NULL REFERENCES notifications ON DELETE CASCADE,
    session_id      uuid NOT NULL REFERENCES device_tokens ON DELETE CASCADE,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX push_deliveries_notification_index ON push_deliveries (notification_id);
CREATE INDEX push_deliveries_session_index ON push_deliveries (session_id);

CREATE FUNCTION enqueue_push_deliveries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO push_deliveries (notification_id, session_id, next_attempt_at)
    SELECT inserted.id, device_tokens.session_id, inserted.created_at
    FROM inserted JOIN device_tokens USING (account_id)
    FOR KEY SHARE OF device_tokens;
    RETURN NULL;
END $$;
CREATE TRIGGER notifications_enqueue AFTER INSERT ON notifications
    REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION enqueue_push_deliveries();

-- Who hears about each lesson, with their preferences: its teacher, and the codes in use whose
-- students are on its roster. A code has one row per such student.
CREATE VIEW lesson_recipients AS
SELECT accounts.lesson_id, accounts.account_id, accounts.student_id,
    coalesce(preferences.reminders_enabled, true)::boolean AS reminders_enabled,
    coalesce(preferences.changes_enabled, true)::boolean AS changes_enabled,
    coalesce(preferences.lead_minutes, 30)::int AS lead_minutes
FROM (
    SELECT lessons.id AS lesson_id, memberships.user_id AS account_id, NULL::uuid AS student_id
    FROM lessons
    JOIN memberships ON memberships.id = lessons.teacher_membership_id
    WHERE memberships.active AND memberships.user_id IS NOT NULL
    UNION ALL
    SELECT lesson_rosters.lesson_id, access_codes.id, lesson_rosters.student_id
    FROM lesson_rosters
    JOIN access_code_students ON access_code_students.student_id = lesson_rosters.student_id
    JOIN access_codes ON access_codes.id = access_code_students.access_code_id
    WHERE access_codes.revoked_at IS NULL AND access_codes.last_used_at IS NOT NULL
) AS accounts
LEFT JOIN notification_preferences AS preferences ON preferences.account_id = accounts.account_id;

-- Triggers end sockets and device tokens, so that no code path that ends access can omit it.
CREATE FUNCTION announce_ended_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_ended', OLD.id::text);
    RETURN NULL;
END $$;
CREATE TRIGGER sessions_announce_end AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION announce_ended_access();
CREATE TRIGGER memberships_announce_deletion AFTER DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION announce_ended_access();
CREATE TRIGGER memberships_announce_change AFTER UPDATE ON memberships FOR EACH ROW
    WHEN ((OLD.active, OLD.role, OLD.user_id) IS DISTINCT FROM (NEW.active, NEW.role, NEW.user_id))
    EXECUTE FUNCTION announce_ended_access();

-- A user who still works in another course keeps their tokens.
CREATE FUNCTION end_member_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM notifications WHERE account_id = OLD.user_id AND course_id = OLD.course_id;
    DELETE FROM device_tokens WHERE account_id = OLD.user_id
        AND NOT EXISTS (SELECT FROM memberships WHERE user_id = OLD.user_id AND active);
    RETURN NULL;
END $$;
CREATE TRIGGER memberships_end_notifications AFTER UPDATE ON memberships FOR EACH ROW
    WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION end_member_notifications();
