-- name: CopyCharges :copyfrom
INSERT INTO charges (
    id, course_id, student_id, kind, enrollment_id, group_id, share_version_id, month, posted_on, description,
    fee_minor, discount_basis_points, proration_unit, prorated_count, prorated_total, override_minor,
    initial_amount_minor, amount_minor, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19);

-- name: UpdateCharges :batchexec
UPDATE charges
SET share_version_id = @share_version_id, fee_minor = @fee_minor, discount_basis_points = @discount_basis_points,
    proration_unit = @proration_unit, prorated_count = @prorated_count, prorated_total = @prorated_total,
    override_minor = @override_minor, override_before_archive_minor = @override_before_archive_minor,
    state = @state, amount_minor = @amount_minor,
    carried_from_frozen = carried_from_frozen AND paid_minor < @amount_minor
WHERE course_id = @course_id AND id = @id;

-- name: CopyChargeAdjustments :copyfrom
INSERT INTO charge_adjustments (
    course_id, student_id, charge_id, kind, amount_before_minor, amount_after_minor, breakdown_before, reason, adjusted_on, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: GetLedgerCharge :one
SELECT sqlc.embed(charges), coalesce(groups.name, '')::text AS group_name
FROM charges
LEFT JOIN groups ON groups.id = charges.group_id
WHERE charges.course_id = @course_id AND charges.id = @id;

-- name: ListLedgerChargesOfStudent :many
SELECT sqlc.embed(charges), coalesce(groups.name, '')::text AS group_name
FROM charges
LEFT JOIN groups ON groups.id = charges.group_id
WHERE charges.course_id = @course_id AND charges.student_id = @student_id
ORDER BY charges.month, charges.sequence_number;

-- name: ListLedgerChargesOfEnrollments :many
SELECT * FROM charges
WHERE course_id = @course_id AND enrollment_id = ANY (@enrollment_ids::uuid[]) AND month >= @month
ORDER BY month, sequence_number;

-- name: ListMonthlyChargesOfGroup :many
SELECT * FROM charges
WHERE course_id = @course_id AND group_id = @group_id::uuid AND month >= @month AND kind = 'monthly'
ORDER BY sequence_number;

-- name: ListMonthlyChargesOfStudent :many
SELECT * FROM charges
WHERE course_id = @course_id AND student_id = @student_id AND month >= @month AND kind = 'monthly'
ORDER BY sequence_number;

-- name: ListChargesToSettle :many
SELECT * FROM charges
WHERE course_id = @course_id AND student_id = ANY (@student_ids::uuid[]) AND paid_minor < amount_minor
ORDER BY month, sequence_number;

-- name: MarkBegunFrozenMonths :exec
UPDATE frozen_months SET has_begun = true
WHERE frozen_months.enrollment_id = ANY (ARRAY(
      SELECT id FROM enrollments WHERE enrollments.course_id = @course_id AND student_id = ANY (@student_ids::uuid[])
  ))
  AND frozen_months.month <= @current_month AND NOT frozen_months.has_begun
  AND frozen_months.month = ANY (ARRAY(
      SELECT month FROM effective_frozen_months effective WHERE effective.enrollment_id = frozen_months.enrollment_id
  ));

-- name: RefreshCarriedCharges :exec
-- The CASE spares students who have never frozen a month the call of the function.
UPDATE charges SET carried_from_frozen = NOT carried_from_frozen
WHERE charges.course_id = @course_id AND charges.student_id = ANY (@student_ids::uuid[]) AND paid_minor < amount_minor
  AND charges.month < @current_month AND carried_from_frozen <> CASE
      WHEN EXISTS (
          SELECT FROM enrollments JOIN frozen_months ON frozen_months.enrollment_id = enrollments.id
          WHERE enrollments.student_id = charges.student_id
      ) THEN is_charge_carried(charges.student_id, charges.group_id, charges.month, @current_month)
      ELSE false
  END;

-- name: ListAllocationsOfCharges :many
SELECT * FROM allocations WHERE course_id = @course_id AND charge_id = ANY (@charge_ids::uuid[]) ORDER BY id DESC;

-- name: ListAllocationsOfPayment :many
SELECT * FROM allocations WHERE course_id = @course_id AND payment_id = @payment_id;

-- name: InsertAllocations :exec
WITH inserted AS (
    INSERT INTO allocations (course_id, payment_id, charge_id, amount_minor)
    SELECT @course_id::uuid, unnest(@payment_ids::uuid[]), unnest(@charge_ids::uuid[]), unnest(@amounts::bigint[])
    RETURNING payment_id, charge_id, amount_minor
), updated_payments AS (
    UPDATE payments
    SET allocated_minor = allocated_minor + sums.amount_minor
    FROM (SELECT payment_id, sum(inserted.amount_minor) AS amount_minor FROM inserted GROUP BY payment_id) sums
    WHERE payments.id = sums.payment_id
)
UPDATE charges
SET paid_minor = paid_minor + sums.amount_minor,
    carried_from_frozen = carried_from_frozen AND paid_minor + sums.amount_minor < charges.amount_minor
FROM (SELECT charge_id, sum(inserted.amount_minor) AS amount_minor FROM inserted GROUP BY charge_id) sums
WHERE charges.id = sums.charge_id;

-- name: ReleaseAllocations :many
-- Takes amounts off the allocations with ids, and returns their charges as they were.
WITH released AS (
    SELECT allocations.id, allocations.payment_id, allocations.charge_id, requested.amount_minor,
           allocations.amount_minor - requested.amount_minor AS remaining_minor
    FROM (SELECT unnest(@ids::bigint[]) AS id, unnest(@amounts::bigint[]) AS amount_minor) requested
    JOIN allocations ON allocations.id = requested.id
    WHERE allocations.course_id = @course_id
), deleted AS (
    DELETE FROM allocations USING released WHERE allocations.id = released.id AND released.remaining_minor = 0
), reduced AS (
    UPDATE allocations SET amount_minor = released.remaining_minor
    FROM released WHERE allocations.id = released.id AND released.remaining_minor > 0
), updated_payments AS (
    UPDATE payments
    SET allocated_minor = allocated_minor - sums.amount_minor
    FROM (SELECT payment_id, sum(released.amount_minor) AS amount_minor FROM released GROUP BY payment_id) sums
    WHERE payments.id = sums.payment_id
), updated_charges AS (
    UPDATE charges
    SET paid_minor = paid_minor - sums.amount_minor
    FROM (SELECT charge_id, sum(released.amount_minor) AS amount_minor FROM released GROUP BY charge_id) sums
    WHERE charges.id = sums.charge_id
)
SELECT charges.* FROM charges WHERE charges.id IN (SELECT released.charge_id FROM released);
