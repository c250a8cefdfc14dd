-- name: GetLedgerPayment :one
SELECT * FROM payments WHERE course_id = @course_id AND id = @id;

-- name: GetLedgerPaymentByClientID :one
SELECT * FROM payments WHERE course_id = @course_id AND client_id = @client_id;

-- name: ListLedgerPayments :many
SELECT * FROM payments WHERE course_id = @course_id AND id = ANY (@ids::uuid[]) ORDER BY sequence_number;

-- name: ListPaymentsWithCredit :many
-- With = ANY, the planner would estimate each of the monthly job's thousands of ids.
SELECT * FROM payments
WHERE course_id = @course_id AND student_id IN (SELECT unnest(@student_ids::uuid[]))
  AND voided_at IS NULL AND allocated_minor + refunded_minor < amount_minor
ORDER BY paid_on, sequence_number;

-- name: InsertPayment :one
WITH counter AS (
    UPDATE course_ledgers SET last_receipt_number = last_receipt_number + 1
    WHERE course_ledgers.course_id = @course_id
    RETURNING last_receipt_number
)
INSERT INTO payments (
    course_id, kind, client_id, request_hash, receipt_number, student_id, amount_minor, method, paid_on,
    note, received_by, is_split_manual, created_at
) VALUES (
    @course_id, 'payment', @client_id, @request_hash, (SELECT last_receipt_number FROM counter), @student_id,
    @amount_minor, @method, @paid_on, @note, @received_by, @is_split_manual, @created_at
)
RETURNING *;

-- name: CopyOpeningCredits :copyfrom
INSERT INTO payments (
    id, course_id, kind, client_id, request_hash, student_id, amount_minor, method, paid_on,
    received_by, is_split_manual, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: MarkPaymentVoided :exec
UPDATE payments SET voided_at = @voided_at::timestamptz, void_reason = @void_reason::text
WHERE course_id = @course_id AND id = @id;

-- name: MarkPaymentSplitManual :exec
UPDATE payments SET is_split_manual = true WHERE course_id = @course_id AND id = @id;

-- name: GetLedgerRefund :one
SELECT * FROM refunds WHERE course_id = @course_id AND id = @id;

-- name: GetLedgerRefundByClientID :one
SELECT * FROM refunds WHERE course_id = @course_id AND client_id = @client_id;

-- name: InsertRefund :one
INSERT INTO refunds (
    course_id, client_id, request_hash, student_id, amount_minor, method, refunded_on, note, handed_over_by, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING *;

-- name: InsertRefundSources :batchexec
WITH inserted AS (
    INSERT INTO refund_sources (course_id, refund_id, payment_id, amount_minor) VALUES ($1, $2, $3, $4)
    RETURNING payment_id, amount_minor
)
UPDATE payments SET refunded_minor = refunded_minor + inserted.amount_minor
FROM inserted WHERE payments.id = inserted.payment_id;

-- name: MarkRefundVoided :many
-- Returns the payments that get their credit back.
WITH voided AS (
    UPDATE refunds SET voided_at = @voided_at::timestamptz, void_reason = @void_reason::text
    WHERE refunds.course_id = @course_id AND refunds.id = @id
    RETURNING refunds.id
)
UPDATE payments SET refunded_minor = refunded_minor - refund_sources.amount_minor
FROM voided
JOIN refund_sources ON refund_sources.refund_id = voided.id
WHERE payments.id = refund_sources.payment_id
RETURNING payments.id;

-- name: SumAllocationsByShareVersion :many
SELECT allocations.payment_id, charges.share_version_id, sum(allocations.amount_minor)::bigint AS amount_minor
FROM allocations
JOIN charges ON charges.id = allocations.charge_id
WHERE allocations.course_id = @course_id AND allocations.payment_id = ANY (@payment_ids::uuid[])
GROUP BY allocations.payment_id, charges.share_version_id;

-- name: ListCreditGroupCandidates :many
-- The groups that students are, were or will be in, the latest first.
SELECT enrollments.student_id, enrollments.start_date, enrollments.end_date, groups.monthly_fee_minor, groups.share_version_id
FROM enrollments
JOIN groups ON groups.id = enrollments.group_id
WHERE enrollments.course_id = @course_id AND enrollments.student_id = ANY (@student_ids::uuid[])
  AND (enrollments.end_date IS NULL OR enrollments.end_date >= enrollments.start_date)
ORDER BY enrollments.end_date DESC NULLS FIRST, enrollments.start_date DESC, enrollments.id DESC;

-- name: ListSharesOfVersions :many
SELECT versions.id, versions.group_id, group_shares.membership_id, memberships.sequence_number, group_shares.share_basis_points
FROM group_share_versions versions
JOIN group_shares ON group_shares.share_version_id = versions.id
JOIN memberships ON memberships.id = group_shares.membership_id
WHERE versions.course_id = @course_id AND versions.id = ANY (@ids::uuid[]);

-- name: ListActiveSplitEntries :many
SELECT payment_splits.payment_id, payment_splits.membership_id, payment_splits.group_id, payment_splits.amount_minor,
       coalesce(memberships.sequence_number, 0)::bigint AS sequence_number
FROM payment_splits
LEFT JOIN memberships ON memberships.id = payment_splits.membership_id
WHERE payment_splits.course_id = @course_id AND payment_splits.payment_id = ANY (@payment_ids::uuid[]) AND payment_splits.active;

-- name: InsertSplitEntries :exec
-- The nil UUID stands for NULL.
INSERT INTO payment_splits (course_id, payment_id, kind, refund_id, membership_id, group_id, entry_date, amount_minor)
SELECT @course_id::uuid, entries.payment_id, entries.kind,
       nullif(entries.refund_id, '00000000-0000-0000-0000-000000000000'),
       nullif(entries.membership_id, '00000000-0000-0000-0000-000000000000'),
       nullif(entries.group_id, '00000000-0000-0000-0000-000000000000'),
       entries.entry_date, entries.amount_minor
FROM (
    SELECT unnest(@payment_ids::uuid[]) AS payment_id, unnest(@kinds::text[]) AS kind,
           unnest(@refund_ids::uuid[]) AS refund_id, unnest(@membership_ids::uuid[]) AS membership_id,
           unnest(@group_ids::uuid[]) AS group_id, unnest(@entry_dates::date[]) AS entry_date,
           unnest(@amounts::bigint[]) AS amount_minor
) entries;

-- name: DeactivatePaymentSplitEntries :many
UPDATE payment_splits SET active = false WHERE course_id = @course_id AND payment_id = @payment_id AND active RETURNING *;

-- name: DeactivateRefundSplitEntries :many
UPDATE payment_splits SET active = false WHERE course_id = @course_id AND refund_id = @refund_id::uuid AND active RETURNING *;
