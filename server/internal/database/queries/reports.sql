-- name: SumPaymentReportEntries :many
SELECT entry_date, kind, method, (void_reason IS NOT NULL)::boolean AS is_voided,
       count(*)::integer AS entry_count, sum(amount_minor)::bigint AS amount_minor
FROM payment_report_entries
WHERE course_id = @course_id AND scope_group_id = @scope_group_id
  AND entry_date BETWEEN @first_date AND @last_date
GROUP BY entry_date, kind, method, is_voided;

-- name: ListPaymentReportEntries :many
SELECT entries.entry_date, entries.kind, entries.receipt_number, entries.method, entries.note,
       entries.void_reason, entries.amount_minor, students.full_name, students.phone,
       memberships.display_name AS staff_name
FROM (
    SELECT * FROM payment_report_entries
    WHERE payment_report_entries.course_id = @course_id AND scope_group_id = @scope_group_id
      AND entry_date BETWEEN @first_date AND @last_date
    ORDER BY entry_date, sequence_number
    LIMIT @row_limit::integer
) entries
JOIN students ON students.course_id = @course_id AND students.id = entries.student_id
JOIN memberships ON memberships.course_id = @course_id AND memberships.id = entries.staff_id
ORDER BY entries.entry_date, entries.sequence_number, entries.kind, entries.receipt_number;

-- name: SumDebtReportCharges :many
-- student_count is the number of debtors over all of the rows.
WITH unpaid AS (
    SELECT charges.student_id, charges.month, charges.carried_from_frozen, charges.amount_minor, charges.paid_minor
    FROM charges
    WHERE charges.course_id = @course_id AND charges.paid_minor < charges.amount_minor
      AND charges.month BETWEEN @first_month AND @last_month
      AND (sqlc.narg(group_id)::uuid IS NULL OR charges.group_id = sqlc.narg(group_id))
)
SELECT month, carried_from_frozen, count(*)::integer AS charge_count,
       sum(amount_minor)::bigint AS amount_minor, sum(paid_minor)::bigint AS paid_minor,
       (SELECT count(DISTINCT student_id) FROM unpaid)::integer AS student_count
FROM unpaid
GROUP BY month, carried_from_frozen
ORDER BY month;

-- name: ListDebtReportCharges :many
SELECT unpaid.month, unpaid.description, unpaid.amount_minor, unpaid.paid_minor,
       unpaid.full_name, unpaid.phone, unpaid.parent_phone, coalesce(groups.name, '')::text AS group_name,
       coalesce((
           SELECT string_agg(memberships.display_name, ', ' ORDER BY group_shares.share_basis_points DESC, memberships.sequence_number)
           FROM group_shares
           JOIN memberships ON memberships.id = group_shares.membership_id
           WHERE group_shares.share_version_id = unpaid.share_version_id AND group_shares.share_basis_points > 0
       ), '')::text AS teacher_names
FROM (
    SELECT charges.month, charges.description, charges.amount_minor, charges.paid_minor, charges.group_id,
           charges.share_version_id, charges.student_id, charges.sequence_number,
           students.full_name, students.sort_name, students.phone, students.parent_phone
    FROM charges
    JOIN students ON students.id = charges.student_id
    WHERE charges.course_id = @course_id AND charges.paid_minor < charges.amount_minor
      AND charges.carried_from_frozen = @carried_from_frozen
      AND charges.month BETWEEN @first_month AND @last_month
      AND (sqlc.narg(group_id)::uuid IS NULL OR charges.group_id = sqlc.narg(group_id))
    ORDER BY charges.month, students.sort_name, charges.student_id, charges.sequence_number
    LIMIT @row_limit::integer
) unpaid
LEFT JOIN groups ON groups.id = unpaid.group_id
ORDER BY unpaid.month, unpaid.sort_name, unpaid.student_id, unpaid.sequence_number;

-- name: ListSalaryReportPayouts :many
SELECT salary_payouts.paid_on, salary_payouts.month, salary_payouts.method, salary_payouts.note,
       salary_payouts.void_reason, salary_payouts.amount_minor,
       teachers.display_name AS teacher_name, staff.display_name AS staff_name
FROM salary_payouts
JOIN memberships teachers ON teachers.id = salary_payouts.membership_id
JOIN memberships staff ON staff.id = salary_payouts.handed_over_by
WHERE salary_payouts.course_id = @course_id AND salary_payouts.month BETWEEN @first_month AND @last_month
ORDER BY salary_payouts.paid_on, salary_payouts.id;

-- name: ListJournalGroups :many
-- Archived groups are included, since they may have lessons in the period.
SELECT groups.id, groups.name FROM groups
WHERE groups.course_id = @course_id
  AND (sqlc.narg(group_id)::uuid IS NULL OR groups.id = sqlc.narg(group_id))
  AND (sqlc.narg(teacher_id)::uuid IS NULL OR groups.id IN (
      SELECT group_id FROM group_teachers WHERE membership_id = sqlc.narg(teacher_id)
  ))
ORDER BY fold_text(groups.name), groups.id;

-- name: ListJournalAttendanceLessons :many
SELECT lessons.id, lessons.group_id, lessons.lesson_date, lessons.start_minute,
       marks.present_count, marks.late_count, marks.absent_count
FROM lessons, LATERAL (
    SELECT count(*) FILTER (WHERE status = 'present')::integer AS present_count,
           count(*) FILTER (WHERE status = 'late')::integer AS late_count,
           count(*) FILTER (WHERE status = 'absent')::integer AS absent_count
    FROM attendance WHERE attendance.lesson_id = lessons.id
) marks
WHERE lessons.course_id = @course_id AND lessons.group_id = ANY (@group_ids::uuid[])
  AND lessons.state = 'done' AND lessons.lesson_date BETWEEN @first_date AND @last_date
ORDER BY lessons.lesson_date, lessons.start_minute, lessons.id;

-- name: ListJournalGradeLessons :many
SELECT lessons.id, lessons.group_id, lessons.lesson_date, lessons.start_minute, marks.grade_count, marks.grade_total
FROM lessons, LATERAL (
    SELECT count(*)::integer AS grade_count, coalesce(sum(score), 0)::bigint AS grade_total
    FROM grades WHERE grades.lesson_id = lessons.id
) marks
WHERE lessons.course_id = @course_id AND lessons.group_id = ANY (@group_ids::uuid[])
  AND lessons.state = 'done' AND lessons.lesson_date BETWEEN @first_date AND @last_date
ORDER BY lessons.lesson_date, lessons.start_minute, lessons.id;

-- name: ListJournalExams :many
SELECT exams.id, exams.group_id, exams.title, exams.exam_date, exams.max_score,
       count(*)::integer AS scored_count, sum(exam_results.score_hundredths)::bigint AS total_hundredths
FROM exams
JOIN exam_results ON exam_results.exam_id = exams.id
WHERE exams.course_id = @course_id AND exams.group_id = ANY (@group_ids::uuid[])
  AND exams.exam_date BETWEEN @first_date AND @last_date
GROUP BY exams.id
ORDER BY exams.exam_date, exams.id;

-- name: ListJournalAttendanceMarks :many
-- mark is the index in report.attendanceMarks.
SELECT lesson_id AS column_id, student_id,
       (array_position(ARRAY['present', 'late', 'absent'], status) - 1)::integer AS mark
FROM attendance WHERE course_id = @course_id AND lesson_id = ANY (@column_ids::uuid[]);

-- name: ListJournalGradeMarks :many
SELECT lesson_id AS column_id, student_id, score AS mark
FROM grades WHERE course_id = @course_id AND lesson_id = ANY (@column_ids::uuid[]);

-- name: ListJournalExamMarks :many
SELECT exam_id AS column_id, student_id, score_hundredths AS mark
FROM exam_results WHERE course_id = @course_id AND exam_id = ANY (@column_ids::uuid[]);

-- name: ListJournalStudents :many
-- The students of each group: those enrolled in the period, and those that the arrays pair with
-- it because they have a mark.
SELECT members.group_id::uuid AS group_id, students.id, students.full_name
FROM (
    SELECT enrollments.group_id, enrollments.student_id FROM enrollments
    WHERE enrollments.course_id = @course_id AND enrollments.group_id = ANY (@group_ids::uuid[])
      AND enrollments.start_date <= @last_date
      AND (enrollments.end_date IS NULL OR enrollments.end_date >= greatest(@first_date::date, enrollments.start_date))
    UNION
    SELECT unnest(@marked_group_ids::uuid[]), unnest(@marked_student_ids::uuid[])
) members
JOIN students ON students.course_id = @course_id AND students.id = members.student_id
ORDER BY students.sort_name, students.id;

-- name: ListGroupTeachersTotals :many
-- The rows of ListSalaryGroupTotals, in its order, for every month of the period and every teacher
-- who has a figure in the group. Their other groups are needed to round as their statements do.
WITH figures AS NOT MATERIALIZED (
    SELECT membership_id, group_id, entry_date AS figure_date, amount_minor AS collected_minor, 0 AS lesson_count
    FROM payment_splits
    WHERE payment_splits.course_id = @course_id AND active AND entry_date BETWEEN @first_date AND @last_date
    UNION ALL
    SELECT teacher_membership_id, group_id, lesson_date, 0, 1
    FROM lessons
    WHERE lessons.course_id = @course_id AND state = 'done' AND lesson_date BETWEEN @first_date AND @last_date
)
SELECT figures.membership_id::uuid AS membership_id, date_trunc('month', figures.figure_date::timestamp)::date AS first_day,
       groups.id AS group_id, groups.name AS group_name,
       sum(figures.collected_minor)::bigint AS collected_minor, sum(figures.lesson_count)::integer AS lesson_count
FROM figures
LEFT JOIN groups ON groups.id = figures.group_id
WHERE figures.membership_id = ANY (ARRAY(SELECT DISTINCT own.membership_id FROM figures own WHERE own.group_id = @group_id::uuid))
GROUP BY figures.membership_id, first_day, groups.id
HAVING sum(figures.collected_minor) <> 0 OR sum(figures.lesson_count) > 0
ORDER BY fold_text(groups.name) NULLS LAST, groups.id;
