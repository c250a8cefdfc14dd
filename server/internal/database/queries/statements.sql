-- name: GetStudentName :one
SELECT full_name FROM students WHERE course_id = @course_id AND id = @id;

-- name: ListStatementRows :many
-- Oldest first. One statement reads every table, so the rows agree without a transaction. A column
-- that a kind of row lacks holds a zero value.
WITH student_charges AS (
    SELECT charges.id, charges.sequence_number, charges.kind, charges.enrollment_id, charges.month,
           charges.posted_on, charges.initial_amount_minor, charges.fee_minor, charges.discount_basis_points,
           charges.proration_unit, charges.prorated_count, charges.prorated_total, charges.override_minor,
           CASE WHEN charges.kind = 'monthly'
               THEN (SELECT groups.name FROM groups WHERE groups.id = charges.group_id)
               ELSE charges.description
           END AS title
    FROM charges
    WHERE charges.course_id = @course_id AND charges.student_id = @student_id
)
SELECT 'charge'::text AS kind, charge.posted_on::date AS entry_date, charge.sequence_number::bigint AS sequence_number,
       charge.id::uuid AS record_id, charge.initial_amount_minor::bigint AS amount_minor, false::boolean AS is_voided,
       charge.title::text AS title, charge.month::date AS month_start, charge.kind::text AS charge_kind,
       charge.fee_minor::bigint AS fee_minor, charge.discount_basis_points::integer AS discount_basis_points,
       charge.proration_unit::text AS proration_unit, charge.prorated_count::integer AS prorated_count,
       charge.prorated_total::integer AS prorated_total, (charge.override_minor IS NOT NULL)::boolean AS is_overridden,
       ''::text AS adjustment_kind, 0::bigint AS amount_before_minor, NULL::jsonb AS breakdown_before,
       ''::text AS method, 0::bigint AS receipt_number, ''::text AS note
FROM student_charges charge
UNION ALL
SELECT 'adjustment', adjustment.adjusted_on, adjustment.sequence_number,
       charge.id, adjustment.amount_after_minor - adjustment.amount_before_minor, false,
       charge.title, charge.month, charge.kind, 0, 0, '', 0, 0, false,
       adjustment.kind, adjustment.amount_before_minor, adjustment.breakdown_before, '', 0, adjustment.reason
FROM charge_adjustments adjustment
JOIN student_charges charge ON charge.id = adjustment.charge_id
WHERE adjustment.course_id = @course_id AND adjustment.student_id = @student_id
UNION ALL
SELECT payments.kind, payments.paid_on, payments.sequence_number,
       payments.id, -payments.amount_minor, payments.voided_at IS NOT NULL,
       '', payments.paid_on, '', 0, 0, '', 0, 0, false, '', 0, NULL,
       payments.method, coalesce(payments.receipt_number, 0), coalesce(payments.void_reason, payments.note)
FROM payments
WHERE payments.course_id = @course_id AND payments.student_id = @student_id
UNION ALL
SELECT 'refund', refunds.refunded_on, refunds.sequence_number,
       refunds.id, refunds.amount_minor, refunds.voided_at IS NOT NULL,
       '', refunds.refunded_on, '', 0, 0, '', 0, 0, false, '', 0, NULL,
       refunds.method, 0, coalesce(refunds.void_reason, refunds.note)
FROM refunds
WHERE refunds.course_id = @course_id AND refunds.student_id = @student_id
UNION ALL
SELECT 'freeze', frozen.month, 0,
       frozen.student_id, 0, false,
       string_agg(DISTINCT (SELECT groups.name FROM groups WHERE groups.id = frozen.group_id), ', '),
       frozen.month, '', 0, 0, '', 0, 0, false, '', 0, NULL, '', 0, ''
FROM effective_frozen_months frozen
WHERE frozen.course_id = @course_id AND frozen.student_id = @student_id
  AND NOT EXISTS (
      SELECT FROM student_charges charge WHERE charge.enrollment_id = frozen.enrollment_id AND charge.month = frozen.month
  )
GROUP BY frozen.student_id, frozen.month
ORDER BY entry_date, sequence_number;
