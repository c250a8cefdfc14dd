-- name: ListCashEntries :many
-- Each branch stops at row_limit in its date index, so the cost follows the page.
SELECT entries.id, entries.kind, entries.receipt_number, entries.amount_minor, entries.method,
       entries.entry_date, entries.sequence_number, entries.is_voided, entries.student_id,
       students.full_name AS student_name, memberships.display_name AS staff_name
FROM (
    (SELECT payments.id, 'payment'::text AS kind, payments.receipt_number, payments.amount_minor,
            payments.method, payments.paid_on AS entry_date, payments.sequence_number,
            (payments.voided_at IS NOT NULL)::boolean AS is_voided, payments.student_id,
            payments.received_by AS staff_id
     FROM payments
     WHERE payments.course_id = @course_id AND payments.kind = 'payment' AND payments.paid_on >= @first_date::date
       AND (payments.paid_on, payments.sequence_number) < (@before_date::date, @before_sequence_number::bigint)
     ORDER BY payments.paid_on DESC, payments.sequence_number DESC
     LIMIT sqlc.arg(row_limit)::integer)
    UNION ALL
    (SELECT refunds.id, 'refund', NULL, -refunds.amount_minor, refunds.method, refunds.refunded_on,
            refunds.sequence_number, refunds.voided_at IS NOT NULL, refunds.student_id, refunds.handed_over_by
     FROM refunds
     WHERE refunds.course_id = @course_id AND refunds.refunded_on >= @first_date::date
       AND (refunds.refunded_on, refunds.sequence_number) < (@before_date::date, @before_sequence_number::bigint)
     ORDER BY refunds.refunded_on DESC, refunds.sequence_number DESC
     LIMIT sqlc.arg(row_limit)::integer)
) entries
JOIN students ON students.id = entries.student_id
JOIN memberships ON memberships.id = entries.staff_id
ORDER BY entries.entry_date DESC, entries.sequence_number DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListCashTotals :many
-- One row per staff member and method.
SELECT memberships.id AS staff_id, memberships.display_name AS staff_name, totals.method,
       sum(totals.received_minor)::bigint AS received_minor,
       sum(totals.refunded_minor)::bigint AS refunded_minor,
       sum(totals.payment_count)::integer AS payment_count
FROM (
    SELECT payments.received_by AS staff_id, payments.method, sum(payments.amount_minor) AS received_minor,
           0 AS refunded_minor, count(*) AS payment_count
    FROM payments
    WHERE payments.course_id = @course_id AND payments.paid_on BETWEEN @first_date::date AND @last_date::date
      AND payments.kind = 'payment' AND payments.voided_at IS NULL
    GROUP BY payments.received_by, payments.method
    UNION ALL
    SELECT refunds.handed_over_by, refunds.method, 0, refunds.amount_minor, 0
    FROM refunds
    WHERE refunds.course_id = @course_id AND refunds.refunded_on BETWEEN @first_date::date AND @last_date::date
      AND refunds.voided_at IS NULL
) totals
JOIN memberships ON memberships.id = totals.staff_id
GROUP BY memberships.id, totals.method
ORDER BY memberships.display_name, memberships.id,
         array_position(ARRAY['cash', 'card', 'transfer'], totals.method);

-- name: GetPaymentDetail :one
SELECT sqlc.embed(payments), students.full_name AS student_name, memberships.display_name AS receiver_name,
       coalesce(student_balances.balance_minor, 0)::bigint AS student_balance_minor
FROM payments
JOIN students ON students.id = payments.student_id
JOIN memberships ON memberships.id = payments.received_by
LEFT JOIN student_balances ON student_balances.student_id = payments.student_id
WHERE payments.course_id = @course_id AND payments.id = @id;

-- name: ListPaymentDetailAllocations :many
SELECT charges.id AS charge_id, charges.month,
       (CASE charges.kind WHEN 'monthly' THEN groups.name ELSE charges.description END)::text AS title,
       sum(allocations.amount_minor)::bigint AS amount_minor
FROM allocations
JOIN charges ON charges.id = allocations.charge_id
LEFT JOIN groups ON groups.id = charges.group_id
WHERE allocations.course_id = @course_id AND allocations.payment_id = @payment_id
GROUP BY charges.id, groups.id
ORDER BY charges.month, charges.sequence_number;

-- name: ListPaymentDetailRefunds :many
SELECT refunds.id, refunds.refunded_on, refund_sources.amount_minor,
       (refunds.voided_at IS NOT NULL)::boolean AS is_voided
FROM refund_sources
JOIN refunds ON refunds.id = refund_sources.refund_id
WHERE refund_sources.course_id = @course_id AND refund_sources.payment_id = @payment_id
ORDER BY refunds.refunded_on, refunds.sequence_number;

-- name: ListSavedSplitLines :many
-- The active entries of the payment or refund record_id, summed per teacher. A group whose entries
-- cancel out is not named.
SELECT parts.membership_id, memberships.display_name AS teacher_name,
       sum(parts.amount_minor)::bigint AS amount_minor,
       array_remove(array_agg(groups.name ORDER BY groups.name), NULL)::text[] AS group_names
FROM (
    SELECT payment_splits.membership_id, payment_splits.group_id, sum(payment_splits.amount_minor) AS amount_minor
    FROM payment_splits
    WHERE payment_splits.course_id = @course_id AND payment_splits.active
      AND (payment_splits.payment_id = @record_id OR payment_splits.refund_id = @record_id)
    GROUP BY payment_splits.membership_id, payment_splits.group_id
    HAVING sum(payment_splits.amount_minor) <> 0
) parts
LEFT JOIN memberships ON memberships.id = parts.membership_id
LEFT JOIN groups ON groups.id = parts.group_id
GROUP BY parts.membership_id, memberships.id
ORDER BY abs(sum(parts.amount_minor)) DESC, memberships.sequence_number;

-- name: GetRefundDetail :one
SELECT sqlc.embed(refunds), students.full_name AS student_name, memberships.display_name AS staff_name,
       coalesce(student_balances.balance_minor, 0)::bigint AS student_balance_minor
FROM refunds
JOIN students ON students.id = refunds.student_id
JOIN memberships ON memberships.id = refunds.handed_over_by
LEFT JOIN student_balances ON student_balances.student_id = refunds.student_id
WHERE refunds.course_id = @course_id AND refunds.id = @id;

-- name: ListRefundDetailSources :many
SELECT payments.id AS payment_id, payments.receipt_number, payments.paid_on, refund_sources.amount_minor
FROM refund_sources
JOIN payments ON payments.id = refund_sources.payment_id
WHERE refund_sources.course_id = @course_id AND refund_sources.refund_id = @refund_id
ORDER BY payments.paid_on DESC, payments.sequence_number DESC;

-- name: ListFinanceMonths :many
-- One row for every month from first_date, the first day of a month, to last_date.
SELECT months.month,
       (SELECT coalesce(sum(charged_minor), 0) FROM group_month_totals
        WHERE group_month_totals.course_id = @course_id AND group_month_totals.month = months.month
       )::bigint AS charged_minor,
       (SELECT coalesce(sum(received_minor - refunded_minor), 0) FROM cash_month_totals
        WHERE cash_month_totals.course_id = @course_id AND cash_month_totals.month = months.month
       )::bigint AS collected_minor
FROM (
    SELECT generate_series((@first_date::date)::timestamp, (@last_date::date)::timestamp, interval '1 month')::date AS month
) months
ORDER BY months.month;

-- name: ListFinanceGroups :many
SELECT groups.id, groups.name, group_month_totals.charged_minor, group_month_totals.collected_minor
FROM group_month_totals
JOIN groups ON groups.id = group_month_totals.group_id
WHERE group_month_totals.course_id = @course_id AND group_month_totals.month = @month
  AND (group_month_totals.charged_minor <> 0 OR group_month_totals.collected_minor <> 0)
ORDER BY group_month_totals.collected_minor DESC, groups.name, groups.id;
