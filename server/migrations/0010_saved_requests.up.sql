-- The creations that were saved under a client id: students, groups and one-off charges. Payments,
-- refunds and payouts keep their client id in their own row.
CREATE TABLE saved_requests (
    course_id    uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    client_id    text NOT NULL,
    -- Tells a repeated request from another one with the same client_id.
    request_hash bytea NOT NULL,
    result       jsonb NOT NULL,
    PRIMARY KEY (course_id, client_id)
);
