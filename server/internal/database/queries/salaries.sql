-- Each member's figures for one month, and their payouts over all months.
-- name: ListSalaryFigures :many
SELECT memberships.id, memberships.display_name, memberships.role, memberships.active,
       coalesce((
           SELECT totals.collected_minor FROM teacher_month_totals totals
           WHERE totals.course_id = @course_id AND totals.membership_id = memberships.id AND totals.month = @month
       ), 0)::bigint AS collected_minor,
       coalesce((
           SELECT lessons.lesson_count FROM teacher_month_lessons lessons
           WHERE lessons.course_id = @course_id AND lessons.membership_id = memberships.id AND lessons.month = @month
       ), 0)::integer AS lesson_count,
       (
           SELECT coalesce(sum(payouts.amount_minor), 0) FROM salary_payouts payouts
           WHERE payouts.course_id = @course_id AND payouts.membership_id = memberships.id AND payouts.month = @month
             AND payouts.voided_at IS NULL
       )::bigint AS paid_minor,
       coalesce(teacher_payout_totals.paid_minor, 0)::bigint AS total_paid_minor
FROM memberships
LEFT JOIN teacher_payout_totals ON teacher_payout_totals.membership_id = memberships.id
WHERE memberships.course_id = @course_id
ORDER BY memberships.display_name COLLATE "und-x-icu", memberships.sequence_number;

-- What each row of salary terms applies to, oldest first. Only its own mode's basis is read.
-- Collected amounts stay apart by month, because each month is rounded on its own.
-- name: ListSalaryBases :many
SELECT sqlc.embed(salary_terms),
       ARRAY(
           SELECT totals.collected_minor FROM teacher_month_totals totals
           WHERE salary_terms.mode = 'percent'
             AND totals.course_id = salary_terms.course_id AND totals.membership_id = salary_terms.membership_id
             AND totals.month >= salary_terms.month AND totals.month < successor.month
       )::bigint[] AS monthly_collected_minor,
       (
           SELECT coalesce(sum(lessons.lesson_count), 0) FROM teacher_month_lessons lessons
           WHERE salary_terms.mode = 'perLesson'
             AND lessons.course_id = salary_terms.course_id AND lessons.membership_id = salary_terms.membership_id
             AND lessons.month >= salary_terms.month AND lessons.month < successor.month
       )::integer AS lesson_count
FROM salary_terms
CROSS JOIN LATERAL (
    SELECT coalesce(min(later.month), 'infinity') AS month FROM salary_terms later
    WHERE later.membership_id = salary_terms.membership_id AND later.month > salary_terms.month
) successor
WHERE salary_terms.course_id = @course_id
ORDER BY salary_terms.month;

-- One row per member and month that has a split entry, a done lesson or a payout. Covers every
-- member when membership_id is NULL.
-- name: ListSalaryMonths :many
SELECT memberships.id AS membership_id, memberships.display_name, figures.month,
       sum(figures.collected_minor)::bigint AS collected_minor,
       sum(figures.lesson_count)::integer AS lesson_count,
       sum(figures.paid_minor)::bigint AS paid_minor
FROM memberships
CROSS JOIN LATERAL (
    SELECT month, collected_minor, 0 AS lesson_count, 0::bigint AS paid_minor FROM teacher_month_totals
    WHERE course_id = memberships.course_id AND membership_id = memberships.id AND collected_minor <> 0
    UNION ALL
    SELECT month, 0, lesson_count, 0 FROM teacher_month_lessons
    WHERE course_id = memberships.course_id AND membership_id = memberships.id AND lesson_count > 0
    UNION ALL
    SELECT month, 0, 0, amount_minor FROM salary_payouts
    WHERE course_id = memberships.course_id AND membership_id = memberships.id AND voided_at IS NULL
) figures
WHERE memberships.course_id = @course_id
  AND (sqlc.narg(membership_id)::uuid IS NULL OR memberships.id = sqlc.narg(membership_id))
  AND figures.month >= @first_date::date AND figures.month <= @last_date::date
GROUP BY memberships.id, figures.month
ORDER BY figures.month, memberships.display_name COLLATE "und-x-icu", memberships.sequence_number;

-- name: ListSalaryGroupTotals :many
SELECT groups.id AS group_id, groups.name AS group_name,
       sum(figures.collected_minor)::bigint AS collected_minor,
       sum(figures.lesson_count)::integer AS lesson_count
FROM (
    SELECT splits.group_id, splits.amount_minor AS collected_minor, 0 AS lesson_count FROM payment_splits splits
    WHERE splits.course_id = @course_id AND splits.membership_id = @membership_id::uuid AND splits.active
      AND splits.entry_date BETWEEN @first_date AND @last_date
    UNION ALL
    SELECT lessons.group_id, 0, 1 FROM lessons
    WHERE lessons.course_id = @course_id AND lessons.teacher_membership_id = @membership_id::uuid
      AND lessons.state = 'done' AND lessons.lesson_date BETWEEN @first_date AND @last_date
) figures
LEFT JOIN groups ON groups.id = figures.group_id
GROUP BY groups.id
HAVING sum(figures.collected_minor) <> 0 OR sum(figures.lesson_count) > 0
ORDER BY fold_text(groups.name) NULLS LAST, groups.id;

-- name: ListSalaryLessons :many
SELECT lessons.id, groups.name AS group_name, lessons.lesson_date, lessons.start_minute, lessons.has_substitute
FROM lessons
JOIN groups ON groups.id = lessons.group_id
WHERE lessons.course_id = @course_id AND lessons.teacher_membership_id = @membership_id
  AND lessons.state = 'done' AND lessons.lesson_date BETWEEN @first_date AND @last_date
ORDER BY lessons.lesson_date DESC, lessons.start_minute DESC, lessons.id;

-- name: ListSalaryEntries :many
SELECT splits.id, splits.kind, splits.entry_date, splits.amount_minor, splits.payment_id,
       payments.amount_minor AS payment_amount_minor, payments.paid_on, payments.receipt_number,
       payments.is_split_manual, payments.student_id, students.full_name, groups.name AS group_name
FROM payment_splits splits
JOIN payments ON payments.id = splits.payment_id
JOIN students ON students.id = payments.student_id
LEFT JOIN groups ON groups.id = splits.group_id
WHERE splits.course_id = @course_id AND splits.membership_id = @membership_id::uuid AND splits.active
  AND splits.entry_date BETWEEN @first_date AND @last_date
  AND (splits.entry_date, splits.id) < (@before_date::date, @before_id::bigint)
ORDER BY splits.entry_date DESC, splits.id DESC
LIMIT @row_limit::integer;

-- The other side of each reallocation: the payment's entries of that day with the opposite sign.
-- name: ListSalaryEntryCounterparts :many
SELECT DISTINCT entry.id AS entry_id, memberships.display_name AS teacher_name, groups.name AS group_name
FROM payment_splits entry
JOIN payment_splits other ON other.payment_id = entry.payment_id AND other.entry_date = entry.entry_date
    AND other.kind = 'reallocation' AND other.active AND (other.amount_minor > 0) <> (entry.amount_minor > 0)
    AND (other.membership_id, other.group_id) IS DISTINCT FROM (entry.membership_id, entry.group_id)
LEFT JOIN memberships ON memberships.id = other.membership_id
LEFT JOIN groups ON groups.id = other.group_id
WHERE entry.course_id = @course_id AND entry.id = ANY(@entry_ids::bigint[]) AND entry.kind = 'reallocation'
ORDER BY entry_id, teacher_name, group_name;

-- name: ListSalaryPayouts :many
SELECT sqlc.embed(salary_payouts), teacher.display_name AS teacher_name, payer.display_name AS handed_over_by_name
FROM salary_payouts
JOIN memberships teacher ON teacher.id = salary_payouts.membership_id
JOIN memberships payer ON payer.id = salary_payouts.handed_over_by
WHERE salary_payouts.course_id = @course_id AND salary_payouts.membership_id = @membership_id
  AND salary_payouts.month = @month
ORDER BY salary_payouts.paid_on DESC, salary_payouts.id DESC;

-- name: GetSalaryPayout :one
SELECT sqlc.embed(salary_payouts), teacher.display_name AS teacher_name, payer.display_name AS handed_over_by_name
FROM salary_payouts
JOIN memberships teacher ON teacher.id = salary_payouts.membership_id
JOIN memberships payer ON payer.id = salary_payouts.handed_over_by
WHERE salary_payouts.course_id = @course_id AND salary_payouts.id = @id;

-- name: GetSalaryPayoutByClientID :one
SELECT id, request_hash FROM salary_payouts WHERE course_id = @course_id AND client_id = @client_id;

-- name: CreateSalaryPayout :one
INSERT INTO salary_payouts (
    course_id, client_id, request_hash, membership_id, month, amount_minor, method, paid_on, note,
    is_override, handed_over_by, created_at
) VALUES (
    @course_id, @client_id, @request_hash, @membership_id, @month, @amount_minor, @method, @paid_on, @note,
    @is_override, @handed_over_by, @created_at
)
RETURNING id;

-- name: VoidSalaryPayout :exec
UPDATE salary_payouts SET voided_at = @voided_at::timestamptz, void_reason = @void_reason::text
WHERE course_id = @course_id AND id = @id;
