CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Folds case and accents for search and sorting. unaccent has no rule for the schwa, and the ICU
-- collation makes lower() independent of the database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT AS $$
    SELECT translate(lower(public.unaccent('public.unaccent', value) COLLATE "und-x-icu"), 'əә', 'ee')
$$;

CREATE TABLE groups (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    course_id  uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    name       text NOT NULL,
    subject    text NOT NULL DEFAULT '',
    monthly_fee_minor bigint NOT NULL CHECK (monthly_fee_minor BETWEEN 0 AND 1000000000000),
    -- The current teachers: they have access to the group, and new charges credit them.
    share_version_id uuid NOT NULL,
    active     boolean NOT NULL DEFAULT true,
    version    integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    UNIQUE (course_id, id)
);

-- A version is immutable: changing a group's shares adds one, and charges keep the one they had.
CREATE TABLE group_share_versions (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    course_id  uuid NOT NULL,
    group_id   uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (course_id, id),
    UNIQUE (group_id, id),
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);

-- Deferred, because a group and its first version are inserted in one transaction.
ALTER TABLE groups ADD FOREIGN KEY (id, share_version_id)
    REFERENCES group_share_versions (group_id, id) DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE group_shares (
    course_id          uuid NOT NULL,
    share_version_id   uuid NOT NULL,
    membership_id      uuid NOT NULL,
    share_basis_points integer NOT NULL CHECK (share_basis_points BETWEEN 0 AND 10000),
    PRIMARY KEY (share_version_id, membership_id),
    FOREIGN KEY (course_id, share_version_id) REFERENCES group_share_versions (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE
);
CREATE INDEX group_shares_membership_index ON group_shares (course_id, membership_id);

CREATE FUNCTION check_share_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT coalesce(sum(share_basis_points), 0) FROM group_shares WHERE share_version_id = NEW.id) <> 10000 THEN
        RAISE check_violation USING MESSAGE = format('shares of version %s do not total 10000', NEW.id);
    END IF;
    RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER group_share_versions_total AFTER INSERT ON group_share_versions
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_share_total();

-- The current teachers of each group.
CREATE VIEW group_teachers AS
SELECT groups.course_id, groups.id AS group_id, group_shares.membership_id, group_shares.share_basis_points
FROM groups
JOIN group_shares ON group_shares.share_version_id = groups.share_version_id;

CREATE TABLE schedule_slots (
    id               uuid PRIMARY KEY DEFAULT generate_id(),
    course_id        uuid NOT NULL,
    group_id         uuid NOT NULL,
    -- ISO 8601: 1 is Monday.
    weekday          integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    -- Minutes after midnight on the course's clocks.
    start_minute     integer NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    duration_minutes integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
    UNIQUE (course_id, group_id, weekday, start_minute),
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);

CREATE TABLE students (
    id                    uuid PRIMARY KEY DEFAULT generate_id(),
    course_id             uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    full_name             text NOT NULL,
    phone                 text NOT NULL DEFAULT '',
    parent_name           text NOT NULL DEFAULT '',
    parent_phone          text NOT NULL DEFAULT '',
    discount_basis_points integer NOT NULL DEFAULT 0 CHECK (discount_basis_points BETWEEN 0 AND 10000),
    active                boolean NOT NULL DEFAULT true,
    version               integer NOT NULL DEFAULT 1,
    created_at            timestamptz NOT NULL,
    -- Identifies the row of a file that added the student, so that no later import repeats it.
    import_key            bytea,
    sort_name             text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_text(full_name)) STORED,
    search_text           text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
        fold_text(full_name)
        || ' ' || regexp_replace(phone, '[^0-9]', '', 'g')
        || ' ' || regexp_replace(parent_phone, '[^0-9]', '', 'g')
    ) STORED,
    UNIQUE (course_id, id)
);
CREATE INDEX students_name_index ON students (course_id, sort_name, id) INCLUDE (active);
CREATE INDEX students_active_index ON students (course_id, active);
CREATE INDEX students_search_index ON students USING gin (search_text gin_trgm_ops);

CREATE TABLE enrollments (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    course_id  uuid NOT NULL,
    student_id uuid NOT NULL,
    group_id   uuid NOT NULL,
    start_date date NOT NULL,
    -- The last day attended.
    end_date   date,
    created_at timestamptz NOT NULL,
    UNIQUE (course_id, id),
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);
CREATE INDEX enrollments_student_index ON enrollments (student_id);
CREATE INDEX enrollments_group_index ON enrollments (group_id);

CREATE TABLE frozen_months (
    course_id     uuid NOT NULL,
    enrollment_id uuid NOT NULL,
    month         date NOT NULL CHECK (extract(day FROM month) = 1),
    -- Set once the month has begun within the enrollment's dates. The freeze then holds even if those
    -- dates are corrected, so that debt stays carried until it is paid or the freeze is removed.
    has_begun     boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (enrollment_id, month),
    FOREIGN KEY (course_id, enrollment_id) REFERENCES enrollments (course_id, id) ON DELETE CASCADE
);
CREATE INDEX frozen_months_month_index ON frozen_months (course_id, month);

CREATE TABLE audit_logs (
    id                    bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    course_id             uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    created_at            timestamptz NOT NULL,
    -- NULL for a change made by a job.
    actor_membership_id   uuid,
    -- A technical identifier, such as payment.void.
    action                text NOT NULL,
    -- What happened, in the user's words.
    summary               text NOT NULL,
    reason                text NOT NULL DEFAULT '',
    -- An array of audit.Change.
    changes               jsonb NOT NULL,
    -- The student, group or staff member that the change concerns.
    student_id            uuid,
    group_id              uuid,
    subject_membership_id uuid,
    FOREIGN KEY (course_id, actor_membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, subject_membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE
);
CREATE INDEX audit_logs_course_index ON audit_logs (course_id, id);
CREATE INDEX audit_logs_actor_index ON audit_logs (actor_membership_id, id) WHERE actor_membership_id IS NOT NULL;
CREATE INDEX audit_logs_student_index ON audit_logs (student_id, id) WHERE student_id IS NOT NULL;
CREATE INDEX audit_logs_group_index ON audit_logs (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX audit_logs_subject_index ON audit_logs (subject_membership_id, id) WHERE subject_membership_id IS NOT NULL;

-- A trigger function for tables whose rows go only with their course.
CREATE FUNCTION reject_change_while_course_exists() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM courses WHERE id = OLD.course_id) THEN
        RAISE restrict_violation USING MESSAGE = format('%s on %s is not allowed', TG_OP, TG_TABLE_NAME);
    END IF;
    RETURN OLD;
END $$;
CREATE TRIGGER audit_logs_append_only BEFORE UPDATE OR DELETE ON audit_logs
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER group_shares_immutable BEFORE UPDATE OR DELETE ON group_shares
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER salary_payouts_no_delete BEFORE DELETE ON salary_payouts
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
