CREATE TABLE access_codes (
    id           uuid PRIMARY KEY DEFAULT generate_id(),
    course_id    uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    kind         text NOT NULL CHECK (kind IN ('student', 'parent')),
    -- A keyed HMAC of the code. The code itself is not stored.
    code_hash    bytea NOT NULL UNIQUE,
    -- The last two characters, by which an admin recognizes the code.
    code_suffix  text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz,
    revoked_at   timestamptz,
    UNIQUE (course_id, id)
);

CREATE TABLE access_code_students (
    course_id      uuid NOT NULL,
    access_code_id uuid NOT NULL,
    student_id     uuid NOT NULL,
    PRIMARY KEY (access_code_id, student_id),
    FOREIGN KEY (course_id, access_code_id) REFERENCES access_codes (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
);
CREATE INDEX access_code_students_student_index ON access_code_students (student_id);

-- A session belongs to a Google user or to an access code. Ending it deletes the row.
CREATE TABLE sessions (
    id                   uuid PRIMARY KEY DEFAULT generate_id(),
    user_id              uuid REFERENCES users ON DELETE CASCADE,
    access_code_id       uuid REFERENCES access_codes ON DELETE CASCADE,
    -- bcrypt hashes of the newest refresh secret, and of the one that was exchanged for it.
    secret_hash          bytea NOT NULL,
    previous_secret_hash bytea,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    CHECK (num_nonnulls(user_id, access_code_id) = 1)
);
CREATE INDEX sessions_user_index ON sessions (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX sessions_access_code_index ON sessions (access_code_id) WHERE access_code_id IS NOT NULL;

CREATE TABLE code_failures (
    device_id      text NOT NULL,
    client_address text NOT NULL,
    failed_at      timestamptz NOT NULL
);
CREATE INDEX code_failures_device_index ON code_failures (device_id, failed_at);
CREATE INDEX code_failures_address_index ON code_failures (client_address, failed_at);
