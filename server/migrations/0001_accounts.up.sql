-- Conventions of the whole schema:
--   * Every course table has course_id, and refers to other course tables through composite
--     foreign keys, so a reference into another course is impossible.
--   * Foreign keys cascade, and their referencing columns are indexed, because the only deletion
--     of a referenced record is that of the whole course.
--   * An amount is a bigint named *_minor, and a percentage is an integer in basis points.
--   * A month is the date of its first day, in a column named "month" or "*_month".
--   * Instants come from the server's clock, so no column defaults to now().
--   * "version" is incremented by each save of an editor.

-- Time-ordered ids (RFC 9562 version 7) keep inserts at the end of their indexes.
CREATE FUNCTION generate_id() RETURNS uuid LANGUAGE sql VOLATILE AS $$
    SELECT encode(
        set_bit(set_bit(
            overlay(uuid_send(gen_random_uuid())
                PLACING substring(int8send((date_part('epoch', clock_timestamp()) * 1000)::bigint) FROM 3)
                FROM 1 FOR 6),
            52, 1), 53, 1),
        'hex')::uuid
$$;

CREATE TABLE users (
    id             uuid PRIMARY KEY DEFAULT generate_id(),
    google_subject text NOT NULL UNIQUE,
    email          text NOT NULL CHECK (email = lower(email)),
    name           text NOT NULL,
    created_at     timestamptz NOT NULL
);

CREATE TABLE courses (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    name       text NOT NULL,
    currency   text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    time_zone  text NOT NULL,
    version    integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

-- A membership without user_id is an invitation, which the user with that e-mail address accepts
-- by signing in. A deleted account leaves its memberships inactive and without user_id.
CREATE TABLE memberships (
    id              uuid PRIMARY KEY DEFAULT generate_id(),
    course_id       uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    -- Orders memberships by creation, which breaks ties when a split is rounded.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id         uuid REFERENCES users ON DELETE SET NULL,
    role            text NOT NULL CHECK (role IN ('admin', 'teacher')),
    display_name    text NOT NULL,
    email           text NOT NULL CHECK (email = lower(email)),
    active          boolean NOT NULL DEFAULT true,
    version         integer NOT NULL DEFAULT 1,
    created_at      timestamptz NOT NULL,
    UNIQUE (course_id, id),
    CONSTRAINT memberships_email_key UNIQUE (course_id, email),
    UNIQUE (user_id, course_id)
);
CREATE INDEX memberships_invitation_index ON memberships (email) WHERE user_id IS NULL;

-- Terms apply from their month until the month of the next row.
CREATE TABLE salary_terms (
    course_id         uuid NOT NULL,
    membership_id     uuid NOT NULL,
    month             date NOT NULL CHECK (extract(day FROM month) = 1),
    mode              text NOT NULL CHECK (mode IN ('percent', 'perLesson')),
    rate_basis_points integer NOT NULL DEFAULT 0 CHECK (rate_basis_points BETWEEN 0 AND 10000),
    rate_minor        bigint NOT NULL DEFAULT 0 CHECK (rate_minor BETWEEN 0 AND 1000000000000),
    PRIMARY KEY (membership_id, month),
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    CHECK (CASE mode WHEN 'percent' THEN rate_minor = 0 ELSE rate_basis_points = 0 END)
);
CREATE INDEX salary_terms_course_index ON salary_terms (course_id);

CREATE TABLE salary_payouts (
    id             uuid PRIMARY KEY DEFAULT generate_id(),
    course_id      uuid NOT NULL,
    client_id      text NOT NULL,
    -- Tells a repeated request from another one with the same client_id.
    request_hash   bytea NOT NULL,
    membership_id  uuid NOT NULL,
    month          date NOT NULL CHECK (extract(day FROM month) = 1),
    amount_minor   bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000000),
    method         text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
    paid_on        date NOT NULL,
    note           text NOT NULL DEFAULT '',
    is_override    boolean NOT NULL DEFAULT false,
    handed_over_by uuid NOT NULL,
    created_at     timestamptz NOT NULL,
    voided_at      timestamptz,
    void_reason    text,
    UNIQUE (course_id, client_id),
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, handed_over_by) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    CHECK ((voided_at IS NULL) = (void_reason IS NULL))
);
CREATE INDEX salary_payouts_month_index ON salary_payouts (course_id, membership_id, month) INCLUDE (amount_minor, voided_at);

-- The stored sum of a member's payouts that are not voided, over all months. Only add_payout_to_total
-- writes it. A missing row means zero.
CREATE TABLE teacher_payout_totals (
    course_id     uuid NOT NULL,
    membership_id uuid PRIMARY KEY,
    paid_minor    bigint NOT NULL,
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE
);

-- A payout changes only by being voided, and is deleted only with its course.
CREATE FUNCTION add_payout_to_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO teacher_payout_totals AS stored (course_id, membership_id, paid_minor)
    VALUES (NEW.course_id, NEW.membership_id, CASE WHEN NEW.voided_at IS NULL THEN NEW.amount_minor ELSE -NEW.amount_minor END)
    ON CONFLICT (membership_id) DO UPDATE SET paid_minor = stored.paid_minor + excluded.paid_minor;
    RETURN NULL;
END $$;
CREATE TRIGGER salary_payouts_total_inserted AFTER INSERT ON salary_payouts
    FOR EACH ROW WHEN (NEW.voided_at IS NULL) EXECUTE FUNCTION add_payout_to_total();
CREATE TRIGGER salary_payouts_total_voided AFTER UPDATE ON salary_payouts
    FOR EACH ROW WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL) EXECUTE FUNCTION add_payout_to_total();
