-- name: ListLedgerViolations :many
-- Recomputes every stored figure of a course from its entries. It is one statement, so it sees one
-- snapshot and can run beside a live server. PostgreSQL pushes the course_id filter into every branch.
WITH counted_payments AS NOT MATERIALIZED (
    SELECT * FROM payments WHERE voided_at IS NULL
), counted_refunds AS NOT MATERIALIZED (
    SELECT * FROM refunds WHERE voided_at IS NULL
), student_sums AS NOT MATERIALIZED (
    SELECT course_id, student_id, sum(stored) AS stored, sum(balance) AS balance, sum(unpaid) AS unpaid, sum(credit) AS credit
    FROM (
        SELECT course_id, student_id, balance_minor AS stored, 0 AS balance, 0 AS unpaid, 0 AS credit FROM student_balances
        UNION ALL SELECT course_id, student_id, 0, amount_minor, amount_minor - paid_minor, 0 FROM charges
        UNION ALL SELECT course_id, student_id, 0, -amount_minor, 0, amount_minor - allocated_minor - refunded_minor FROM counted_payments
        UNION ALL SELECT course_id, student_id, 0, amount_minor, 0, 0 FROM counted_refunds
    ) parts
    GROUP BY course_id, student_id
), comparisons AS (
    -- The rows of one rule and record add up to equal expected and actual values.
    SELECT 'student_balance' AS rule, course_id, student_id::text AS record, balance AS expected, stored AS actual FROM student_sums
    UNION ALL SELECT 'balance_is_unpaid_less_credit', course_id, student_id::text, balance, unpaid - credit FROM student_sums
    UNION ALL SELECT 'credit_beside_unpaid_charge', course_id, student_id::text, 0, least(unpaid, credit) FROM student_sums

    UNION ALL SELECT 'payment_split_total', course_id, id::text, amount_minor - refunded_minor, 0 FROM counted_payments
    UNION ALL SELECT 'payment_split_total', course_id, payment_id::text, 0, amount_minor FROM payment_splits WHERE active
    UNION ALL SELECT 'refund_split_total', course_id, id::text, -amount_minor, 0 FROM counted_refunds
    UNION ALL SELECT 'refund_split_total', course_id, refund_id::text, 0, amount_minor FROM payment_splits WHERE active AND refund_id IS NOT NULL

    UNION ALL SELECT 'payment_allocated', course_id, payment_id::text, amount_minor, 0 FROM allocations
    UNION ALL SELECT 'payment_allocated', course_id, id::text, 0, allocated_minor FROM payments
    UNION ALL SELECT 'charge_paid', course_id, charge_id::text, amount_minor, 0 FROM allocations
    UNION ALL SELECT 'charge_paid', course_id, id::text, 0, paid_minor FROM charges
    UNION ALL SELECT 'allocation_of_another_student', allocations.course_id, allocations.id::text, 0, allocations.amount_minor
        FROM allocations JOIN payments ON payments.id = allocations.payment_id JOIN charges ON charges.id = allocations.charge_id
        WHERE payments.student_id <> charges.student_id

    UNION ALL SELECT 'refund_source_total', course_id, id::text, amount_minor, 0 FROM refunds
    UNION ALL SELECT 'refund_source_total', course_id, refund_id::text, 0, amount_minor FROM refund_sources
    UNION ALL SELECT 'payment_refunded', refund_sources.course_id, payment_id::text, refund_sources.amount_minor, 0
        FROM refund_sources JOIN counted_refunds ON counted_refunds.id = refund_sources.refund_id
    UNION ALL SELECT 'payment_refunded', course_id, id::text, 0, refunded_minor FROM payments WHERE refunded_minor <> 0

    UNION ALL SELECT 'charge_history', course_id, id::text, initial_amount_minor, amount_minor FROM charges
    UNION ALL SELECT 'charge_history', course_id, charge_id::text, amount_after_minor - amount_before_minor, 0 FROM charge_adjustments
    UNION ALL SELECT 'charge_breakdown', course_id, id::text, coalesce(override_minor, div(
        2 * fee_minor::numeric * (10000 - discount_basis_points) * prorated_count + 10000 * prorated_total, 20000 * prorated_total
    )), amount_minor FROM charges WHERE state = 'active'
    UNION ALL SELECT 'charge_carried', charges.course_id, id::text,
        is_charge_carried(student_id, group_id, month, posted_month)::integer, carried_from_frozen::integer
        FROM charges JOIN course_ledgers ON course_ledgers.course_id = charges.course_id WHERE paid_minor < amount_minor

    UNION ALL SELECT 'one_charge_per_billed_month', enrollments.course_id, enrollments.id || ' ' || billed::date, 1, 0
        FROM enrollments
        JOIN course_ledgers ON course_ledgers.course_id = enrollments.course_id
        CROSS JOIN generate_series(first_billing_month::timestamp, least(posted_month, end_date)::timestamp, interval '1 month') billed
        WHERE (end_date IS NULL OR end_date >= start_date)
          AND NOT EXISTS (SELECT FROM frozen_months WHERE enrollment_id = enrollments.id AND frozen_months.month = billed::date)
    UNION ALL SELECT 'one_charge_per_billed_month', course_id, enrollment_id || ' ' || month, 0, 1
        FROM charges WHERE kind = 'monthly' AND state = 'active'

    UNION ALL SELECT 'receipt_count', course_id, '', last_receipt_number, 0 FROM course_ledgers
    UNION ALL SELECT 'receipt_count', course_id, '', 0, count(receipt_number) FROM payments GROUP BY course_id
    UNION ALL SELECT 'receipt_gap', course_id, '', count(receipt_number), coalesce(max(receipt_number), 0) FROM payments GROUP BY course_id

    UNION ALL SELECT 'teacher_collected', course_id, membership_id || to_char(entry_date, ' YYYY-MM'), amount_minor, 0
        FROM payment_splits WHERE active AND membership_id IS NOT NULL
    UNION ALL SELECT 'teacher_collected', course_id, membership_id || to_char(month, ' YYYY-MM'), 0, collected_minor FROM teacher_month_totals
    UNION ALL SELECT 'teacher_paid', course_id, membership_id::text, amount_minor, 0 FROM salary_payouts WHERE voided_at IS NULL
    UNION ALL SELECT 'teacher_paid', course_id, membership_id::text, 0, paid_minor FROM teacher_payout_totals
    UNION ALL SELECT 'teacher_lessons', course_id, teacher_membership_id || to_char(lesson_date, ' YYYY-MM'), 1, 0 FROM lessons WHERE state = 'done'
    UNION ALL SELECT 'teacher_lessons', course_id, membership_id || to_char(month, ' YYYY-MM'), 0, lesson_count FROM teacher_month_lessons
    UNION ALL SELECT 'group_collected', course_id, concat(group_id, to_char(entry_date, ' YYYY-MM')), amount_minor, 0 FROM payment_splits WHERE active
    UNION ALL SELECT 'group_collected', course_id, concat(group_id, to_char(month, ' YYYY-MM')), 0, collected_minor FROM group_month_totals
    UNION ALL SELECT 'group_charged', course_id, concat(group_id, to_char(month, ' YYYY-MM')), amount_minor, 0 FROM charges
    UNION ALL SELECT 'group_charged', course_id, concat(group_id, to_char(month, ' YYYY-MM')), 0, charged_minor FROM group_month_totals
    UNION ALL SELECT 'cash_received', course_id, method || to_char(paid_on, ' YYYY-MM'), amount_minor, 0 FROM counted_payments WHERE kind = 'payment'
    UNION ALL SELECT 'cash_received', course_id, method || to_char(month, ' YYYY-MM'), 0, received_minor FROM cash_month_totals
    UNION ALL SELECT 'cash_payment_count', course_id, method || to_char(paid_on, ' YYYY-MM'), 1, 0 FROM counted_payments WHERE kind = 'payment'
    UNION ALL SELECT 'cash_payment_count', course_id, method || to_char(month, ' YYYY-MM'), 0, payment_count FROM cash_month_totals
    UNION ALL SELECT 'cash_refunded', course_id, method || to_char(refunded_on, ' YYYY-MM'), amount_minor, 0 FROM counted_refunds
    UNION ALL SELECT 'cash_refunded', course_id, method || to_char(month, ' YYYY-MM'), 0, refunded_minor FROM cash_month_totals
)
SELECT rule::text AS rule, course_id, record::text AS record, sum(expected)::bigint AS expected, sum(actual)::bigint AS actual
FROM comparisons
WHERE course_id = @course_id::uuid
GROUP BY rule, course_id, record
HAVING sum(expected) <> sum(actual)
ORDER BY rule, record;
