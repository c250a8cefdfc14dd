-- The student ledger. Only package billing writes these tables; docs/money-rules.md has the rules.

-- One row per course, created on first use. Every ledger write locks it first, so the writes of a
-- course run one at a time: receipt numbers have no gap and no two writers can deadlock.
CREATE TABLE course_ledgers (
    course_id           uuid PRIMARY KEY REFERENCES courses ON DELETE CASCADE,
    last_receipt_number bigint NOT NULL DEFAULT 0,
    -- Every enrollment has its monthly charges up to and including this month.
    posted_month        date NOT NULL CHECK (extract(day FROM posted_month) = 1)
);

-- Orders charges, adjustments, payments and refunds by creation, across their tables.
CREATE SEQUENCE ledger_sequence;

ALTER TABLE enrollments
    -- No month before this one is charged, whatever start_date is.
    ADD COLUMN first_billing_month date NOT NULL CHECK (extract(day FROM first_billing_month) = 1),
    -- How the first billing month and the month of end_date are priced. The choice is stored
    -- because that month may not have begun. *_amount_minor is 0 unless the pricing is 'custom'.
    ADD COLUMN start_pricing text NOT NULL DEFAULT 'prorated' CHECK (start_pricing IN ('prorated', 'full', 'custom')),
    ADD COLUMN start_amount_minor bigint NOT NULL DEFAULT 0 CHECK (start_amount_minor BETWEEN 0 AND 1000000000000),
    ADD COLUMN end_pricing text NOT NULL DEFAULT 'prorated' CHECK (end_pricing IN ('prorated', 'full', 'custom')),
    ADD COLUMN end_amount_minor bigint NOT NULL DEFAULT 0 CHECK (end_amount_minor BETWEEN 0 AND 1000000000000),
    -- start_date_before_archive is set while an archived student or group is what ended the enrollment.
    ADD COLUMN start_date_before_archive date,
    ADD COLUMN end_date_before_archive date,
    -- An end_date one day before start_date is an enrollment that was withdrawn: it covers no day.
    ADD CONSTRAINT enrollments_date_order CHECK (end_date >= start_date - 1);

ALTER TABLE group_share_versions ADD UNIQUE (course_id, group_id, id);

CREATE TABLE charges (
    id                    uuid PRIMARY KEY DEFAULT generate_id(),
    course_id             uuid NOT NULL,
    sequence_number       bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    student_id            uuid NOT NULL,
    kind                  text NOT NULL CHECK (kind IN ('monthly', 'oneOff', 'openingDebt')),
    enrollment_id         uuid,
    -- The group and teachers that the charge credits. Both are NULL when it credits the course.
    group_id              uuid,
    share_version_id      uuid,
    month                 date NOT NULL CHECK (extract(day FROM month) = 1),
    -- The day under which a statement lists the charge. It is within month.
    posted_on             date NOT NULL,
    -- Empty for a monthly charge.
    description           text NOT NULL DEFAULT '',
    -- The breakdown: fee, less discount, times prorated_count / prorated_total lessons or days.
    -- A whole month has proration_unit 'none' and 1 / 1. A one-off charge has its amount as its fee.
    fee_minor             bigint NOT NULL CHECK (fee_minor BETWEEN 0 AND 1000000000000),
    discount_basis_points integer NOT NULL DEFAULT 0 CHECK (discount_basis_points BETWEEN 0 AND 10000),
    proration_unit        text NOT NULL DEFAULT 'none' CHECK (proration_unit IN ('none', 'lessons', 'days')),
    prorated_count        integer NOT NULL DEFAULT 1,
    prorated_total        integer NOT NULL DEFAULT 1,
    -- An amount that an admin typed, adjusted or wrote off to. It replaces the breakdown.
    override_minor        bigint CHECK (override_minor BETWEEN 0 AND 1000000000000),
    -- The override_minor that archiving found, and that restoring gives back.
    override_before_archive_minor bigint,
    -- 'cancelled' is a month that the enrollment no longer covers. Only 'active' has an amount.
    state                 text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'frozen', 'cancelled')),
    -- amount_minor = initial_amount_minor + the differences in charge_adjustments.
    initial_amount_minor  bigint NOT NULL,
    amount_minor          bigint NOT NULL CHECK (amount_minor BETWEEN 0 AND 1000000000000),
    -- The sum of the charge's allocations.
    paid_minor            bigint NOT NULL DEFAULT 0,
    carried_from_frozen   boolean NOT NULL DEFAULT false,
    created_at            timestamptz NOT NULL,
    UNIQUE (course_id, id),
    UNIQUE (enrollment_id, month),
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, enrollment_id) REFERENCES enrollments (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, group_id, share_version_id)
        REFERENCES group_share_versions (course_id, group_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'monthly') = (enrollment_id IS NOT NULL)),
    CHECK ((group_id IS NULL) = (share_version_id IS NULL)),
    CHECK (kind <> 'monthly' OR group_id IS NOT NULL),
    CHECK (prorated_total > 0 AND prorated_count BETWEEN 0 AND prorated_total),
    CHECK (state = 'active' OR amount_minor = 0),
    CHECK (paid_minor BETWEEN 0 AND amount_minor),
    CHECK (NOT carried_from_frozen OR paid_minor < amount_minor)
);
CREATE INDEX charges_student_index ON charges (student_id, month);
CREATE INDEX charges_group_index ON charges (group_id, month);
-- Debts. A query must spell "paid_minor < amount_minor" to use it.
CREATE INDEX charges_unpaid_index ON charges (course_id, student_id, month)
    INCLUDE (amount_minor, paid_minor, carried_from_frozen, group_id) WHERE paid_minor < amount_minor;

-- Each change to the amount of a posted charge.
CREATE TABLE charge_adjustments (
    id                  uuid PRIMARY KEY DEFAULT generate_id(),
    course_id           uuid NOT NULL,
    sequence_number     bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    student_id          uuid NOT NULL,
    charge_id           uuid NOT NULL,
    kind                text NOT NULL CHECK (kind IN (
        'manual', 'writeOff', 'freeze', 'unfreeze', 'enrollmentChange', 'feeChange', 'discountChange'
    )),
    amount_before_minor bigint NOT NULL,
    amount_after_minor  bigint NOT NULL,
    -- The API's ChargeBreakdown of amount_before_minor, which the charge itself no longer holds.
    breakdown_before    jsonb NOT NULL,
    -- Written by staff, for 'manual' and 'writeOff'; otherwise empty.
    reason              text NOT NULL DEFAULT '',
    adjusted_on         date NOT NULL,
    created_at          timestamptz NOT NULL,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, charge_id) REFERENCES charges (course_id, id) ON DELETE CASCADE
);
CREATE INDEX charge_adjustments_student_index ON charge_adjustments (student_id);
CREATE INDEX charge_adjustments_charge_index ON charge_adjustments (charge_id);

-- A voided payment keeps its row and receipt number, and has no allocation or active split entry.
CREATE TABLE payments (
    id              uuid PRIMARY KEY DEFAULT generate_id(),
    course_id       uuid NOT NULL,
    sequence_number bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    -- An 'openingCredit' comes from an import. It has no receipt number and is not cash received.
    kind            text NOT NULL CHECK (kind IN ('payment', 'openingCredit')),
    client_id       text NOT NULL,
    -- Tells a repeated request from another one with the same client_id.
    request_hash    bytea NOT NULL,
    receipt_number  bigint,
    student_id      uuid NOT NULL,
    amount_minor    bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000000),
    method          text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
    paid_on         date NOT NULL,
    note            text NOT NULL DEFAULT '',
    received_by     uuid NOT NULL,
    is_split_manual boolean NOT NULL,
    -- The sums of its allocations and of its parts in refunds that are not voided. The rest is credit.
    allocated_minor bigint NOT NULL DEFAULT 0 CHECK (allocated_minor >= 0),
    refunded_minor  bigint NOT NULL DEFAULT 0 CHECK (refunded_minor >= 0),
    created_at      timestamptz NOT NULL,
    voided_at       timestamptz,
    void_reason     text,
    UNIQUE (course_id, id),
    UNIQUE (course_id, client_id),
    UNIQUE (course_id, receipt_number),
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, received_by) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'payment') = (receipt_number IS NOT NULL)),
    CHECK (allocated_minor + refunded_minor <= amount_minor),
    CHECK ((voided_at IS NULL) = (void_reason IS NULL)),
    CHECK (voided_at IS NULL OR allocated_minor + refunded_minor = 0)
);
CREATE INDEX payments_student_index ON payments (student_id);
CREATE INDEX payments_date_index ON payments (course_id, paid_on, sequence_number);
CREATE INDEX payments_receiver_index ON payments (received_by);
CREATE INDEX payments_credit_index ON payments (student_id)
    WHERE voided_at IS NULL AND allocated_minor + refunded_minor < amount_minor;

-- What each payment settles now. Rows shrink or go when money is released, and one payment and
-- charge may have several. A higher id is a newer allocation.
CREATE TABLE allocations (
    id           bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    course_id    uuid NOT NULL,
    payment_id   uuid NOT NULL,
    charge_id    uuid NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    FOREIGN KEY (course_id, payment_id) REFERENCES payments (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, charge_id) REFERENCES charges (course_id, id) ON DELETE CASCADE
);
CREATE INDEX allocations_payment_index ON allocations (payment_id);
CREATE INDEX allocations_charge_index ON allocations (charge_id);

CREATE TABLE refunds (
    id              uuid PRIMARY KEY DEFAULT generate_id(),
    course_id       uuid NOT NULL,
    sequence_number bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    client_id       text NOT NULL,
    request_hash    bytea NOT NULL,
    student_id      uuid NOT NULL,
    amount_minor    bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000000),
    method          text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
    refunded_on     date NOT NULL,
    note            text NOT NULL DEFAULT '',
    handed_over_by  uuid NOT NULL,
    created_at      timestamptz NOT NULL,
    voided_at       timestamptz,
    void_reason     text,
    UNIQUE (course_id, id),
    UNIQUE (course_id, client_id),
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, handed_over_by) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    CHECK ((voided_at IS NULL) = (void_reason IS NULL))
);
CREATE INDEX refunds_student_index ON refunds (student_id);
CREATE INDEX refunds_date_index ON refunds (course_id, refunded_on, sequence_number);
CREATE INDEX refunds_staff_index ON refunds (handed_over_by);

-- The payments whose credit a refund returned. The rows stay when the refund is voided.
CREATE TABLE refund_sources (
    course_id    uuid NOT NULL,
    refund_id    uuid NOT NULL,
    payment_id   uuid NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    PRIMARY KEY (refund_id, payment_id),
    FOREIGN KEY (course_id, refund_id) REFERENCES refunds (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, payment_id) REFERENCES payments (course_id, id) ON DELETE CASCADE
);
CREATE INDEX refund_sources_payment_index ON refund_sources (payment_id);

-- Signed entries that credit a payment to teachers. The active entries of a payment add up to its
-- amount less its refunds, and a teacher's month is the sum of the active entries dated in it.
CREATE TABLE payment_splits (
    id            bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    course_id     uuid NOT NULL,
    payment_id    uuid NOT NULL,
    -- 'payment' is the split as saved or edited, dated paid_on. 'reallocation' is money that followed
    -- a charge, dated the day it moved. 'refund' is dated refunded_on.
    kind          text NOT NULL CHECK (kind IN ('payment', 'reallocation', 'refund')),
    refund_id     uuid,
    -- NULL is the course itself.
    membership_id uuid,
    -- NULL is shown as "Other".
    group_id      uuid,
    entry_date    date NOT NULL,
    amount_minor  bigint NOT NULL CHECK (amount_minor <> 0),
    -- False once the payment or refund is voided, or an edit of the split supersedes the entry.
    active        boolean NOT NULL DEFAULT true,
    FOREIGN KEY (course_id, payment_id) REFERENCES payments (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, refund_id) REFERENCES refunds (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'refund') = (refund_id IS NOT NULL))
);
CREATE INDEX payment_splits_payment_index ON payment_splits (payment_id);
CREATE INDEX payment_splits_refund_index ON payment_splits (refund_id) WHERE refund_id IS NOT NULL;
CREATE INDEX payment_splits_membership_index ON payment_splits (membership_id, entry_date, id);
CREATE INDEX payment_splits_group_index ON payment_splits (group_id, entry_date);

-- Stored totals. The query AddLedgerTotals writes all of them, in the transaction that changes
-- their entries, and billing.VerifyLedger recomputes them. A missing row means zero.

-- Apart from students, so that a payment rewrites no entry of the search index.
CREATE TABLE student_balances (
    student_id     uuid PRIMARY KEY,
    course_id      uuid NOT NULL,
    -- Charges - payments + refunds. Positive is debt, negative is credit.
    balance_minor  bigint NOT NULL,
    -- Incremented by each change that could make a preview stale.
    ledger_version bigint NOT NULL,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
) WITH (fillfactor = 45); -- Leaves room for the monthly job to update every row within its page.
CREATE INDEX student_balances_course_index ON student_balances (course_id);

-- A teacher's active split entries, by the month of entry_date.
CREATE TABLE teacher_month_totals (
    course_id       uuid NOT NULL,
    membership_id   uuid NOT NULL,
    month           date NOT NULL,
    collected_minor bigint NOT NULL,
    -- Running totals read every month of a teacher from the index alone.
    PRIMARY KEY (course_id, membership_id, month) INCLUDE (collected_minor),
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE
);

-- A group's charges by their month, and its active split entries by the month of entry_date.
-- The row with a NULL group_id holds what has no group, opening credits included.
CREATE TABLE group_month_totals (
    course_id       uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    month           date NOT NULL,
    group_id        uuid,
    charged_minor   bigint NOT NULL,
    collected_minor bigint NOT NULL,
    UNIQUE NULLS NOT DISTINCT (course_id, month, group_id),
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);
CREATE INDEX group_month_totals_group_index ON group_month_totals (group_id, month);

-- Payments and refunds that are not voided, by their own dates. Opening credits are left out.
CREATE TABLE cash_month_totals (
    course_id      uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    month          date NOT NULL,
    method         text NOT NULL,
    received_minor bigint NOT NULL,
    refunded_minor bigint NOT NULL,
    payment_count  integer NOT NULL,
    PRIMARY KEY (course_id, month, method)
);

-- The frozen months that have begun or that an enrollment's dates cover. Any other frozen month has no effect.
CREATE VIEW effective_frozen_months AS
SELECT frozen_months.course_id, enrollments.student_id, enrollments.group_id,
       frozen_months.enrollment_id, frozen_months.month
FROM frozen_months
JOIN enrollments ON enrollments.id = frozen_months.enrollment_id
WHERE frozen_months.has_begun OR (
    enrollments.start_date < frozen_months.month + interval '1 month'
    AND (enrollments.end_date IS NULL OR enrollments.end_date >= greatest(frozen_months.month, enrollments.start_date))
);

-- Defines charges.carried_from_frozen for an unpaid charge: a later month that has begun is frozen,
-- and the student did not keep attending the charge's group in that month.
CREATE FUNCTION is_charge_carried(charge_student_id uuid, charge_group_id uuid, charge_month date, current_month date)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM effective_frozen_months frozen
        WHERE frozen.student_id = charge_student_id
          AND frozen.month > charge_month AND frozen.month <= current_month
          AND NOT EXISTS (
              SELECT FROM enrollments attended
              WHERE attended.student_id = charge_student_id AND attended.group_id = charge_group_id
                AND attended.start_date < frozen.month + interval '1 month'
                AND (attended.end_date IS NULL OR attended.end_date >= greatest(frozen.month, attended.start_date))
                AND NOT EXISTS (SELECT FROM frozen_months WHERE enrollment_id = attended.id AND month = frozen.month)
          )
    );
END $$;

CREATE TRIGGER charges_no_delete BEFORE DELETE ON charges
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER charge_adjustments_append_only BEFORE UPDATE OR DELETE ON charge_adjustments
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER payments_no_delete BEFORE DELETE ON payments
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER refunds_no_delete BEFORE DELETE ON refunds
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER refund_sources_append_only BEFORE UPDATE OR DELETE ON refund_sources
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();
CREATE TRIGGER payment_splits_no_delete BEFORE DELETE ON payment_splits
    FOR EACH ROW EXECUTE FUNCTION reject_change_while_course_exists();

-- A course's currency is fixed once this is true.
CREATE FUNCTION has_money_records(checked_course_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM charges WHERE course_id = checked_course_id)
        OR EXISTS (SELECT FROM payments WHERE course_id = checked_course_id)
        OR EXISTS (SELECT FROM salary_payouts WHERE course_id = checked_course_id)
$$;

-- amount_minor * 10^exponent, rounded half away from zero and limited to the largest amount.
CREATE FUNCTION rescale_amount(amount_minor bigint, exponent integer) RETURNS bigint LANGUAGE sql IMMUTABLE AS $$
    SELECT least(round(amount_minor * 10::numeric ^ exponent), 1000000000000)::bigint
$$;
