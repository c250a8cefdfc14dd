-- The rows of the payments report. A query selects one scope_group_id: the nil UUID for the whole
-- course's payments and refunds, or a group for its part of them. PostgreSQL then skips the
-- branches of the other scope.
CREATE VIEW payment_report_entries AS
SELECT course_id, '00000000-0000-0000-0000-000000000000'::uuid AS scope_group_id, kind, paid_on AS entry_date,
       sequence_number, receipt_number, student_id, method, received_by AS staff_id, note, void_reason, amount_minor
FROM payments WHERE kind = 'payment'

UNION ALL

SELECT course_id, '00000000-0000-0000-0000-000000000000', 'refund', refunded_on,
       sequence_number, NULL, student_id, method, handed_over_by, note, void_reason, -amount_minor
FROM refunds

UNION ALL

-- A group's active split entries, summed over its teachers.
SELECT splits.course_id, splits.group_id, splits.kind, splits.entry_date,
       coalesce(refunds.sequence_number, payments.sequence_number), payments.receipt_number, payments.student_id,
       coalesce(refunds.method, payments.method), coalesce(refunds.handed_over_by, payments.received_by),
       coalesce(refunds.note, payments.note), NULL, splits.amount_minor
FROM (
    SELECT course_id, group_id, kind, entry_date, payment_id, refund_id, sum(amount_minor)::bigint AS amount_minor
    FROM payment_splits WHERE active
    GROUP BY course_id, group_id, kind, entry_date, payment_id, refund_id
    HAVING sum(amount_minor) <> 0
) splits
JOIN payments ON payments.id = splits.payment_id
LEFT JOIN refunds ON refunds.id = splits.refund_id

UNION ALL

-- The voided records that once credited a group. They have no split, so the amount is the whole.
SELECT splits.course_id, splits.group_id, splits.kind, splits.entry_date,
       coalesce(refunds.sequence_number, payments.sequence_number), payments.receipt_number, payments.student_id,
       coalesce(refunds.method, payments.method), coalesce(refunds.handed_over_by, payments.received_by),
       coalesce(refunds.note, payments.note), coalesce(refunds.void_reason, payments.void_reason),
       coalesce(-refunds.amount_minor, payments.amount_minor)
FROM (
    SELECT DISTINCT course_id, group_id, kind, entry_date, payment_id, refund_id
    FROM payment_splits WHERE NOT active AND kind <> 'reallocation'
) splits
JOIN payments ON payments.id = splits.payment_id
LEFT JOIN refunds ON refunds.id = splits.refund_id
WHERE coalesce(refunds.voided_at, payments.voided_at) IS NOT NULL;
