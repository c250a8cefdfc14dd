-- name: GetLedgerEnrollment :one
SELECT * FROM enrollments WHERE course_id = @course_id AND id = @id;

-- name: ListLedgerEnrollmentsOfStudents :many
SELECT * FROM enrollments WHERE course_id = @course_id AND student_id = ANY (@student_ids::uuid[]) ORDER BY id;

-- name: ListLedgerEnrollmentsOfGroup :many
SELECT * FROM enrollments WHERE course_id = @course_id AND group_id = @group_id ORDER BY id;

-- name: ListLedgerEnrollmentsSince :many
SELECT * FROM enrollments
WHERE course_id = @course_id AND (end_date IS NULL OR end_date >= @first_day::date)
ORDER BY id;

-- name: CopyEnrollments :copyfrom
INSERT INTO enrollments (
    id, course_id, student_id, group_id, start_date, end_date, first_billing_month,
    start_pricing, start_amount_minor, end_pricing, end_amount_minor, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: UpdateEnrollments :batchexec
UPDATE enrollments
SET start_date = @start_date, end_date = @end_date, first_billing_month = @first_billing_month,
    start_pricing = @start_pricing, start_amount_minor = @start_amount_minor,
    end_pricing = @end_pricing, end_amount_minor = @end_amount_minor,
    start_date_before_archive = @start_date_before_archive, end_date_before_archive = @end_date_before_archive
WHERE course_id = @course_id AND id = @id;

-- name: ListLedgerFrozenMonths :many
SELECT enrollment_id, month FROM frozen_months
WHERE course_id = @course_id AND enrollment_id = ANY (@enrollment_ids::uuid[]) AND month >= @month;

-- name: ListCourseFrozenMonths :many
SELECT enrollment_id, month FROM frozen_months WHERE course_id = @course_id AND month >= @month;

-- name: InsertFrozenMonths :many
INSERT INTO frozen_months (course_id, enrollment_id, month, created_at)
SELECT @course_id, unnest(@enrollment_ids::uuid[]), @month, @created_at
ON CONFLICT DO NOTHING
RETURNING enrollment_id;

-- name: DeleteFrozenMonths :many
DELETE FROM frozen_months
WHERE course_id = @course_id AND enrollment_id = ANY (@enrollment_ids::uuid[]) AND month = @month
RETURNING enrollment_id;

-- name: InheritFrozenMonths :exec
INSERT INTO frozen_months (course_id, enrollment_id, month, created_at)
SELECT source.course_id, @target_id::uuid, source.month, source.created_at
FROM frozen_months source
WHERE source.course_id = @course_id AND source.enrollment_id = @source_id AND source.month >= @month;
