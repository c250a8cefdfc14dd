-- A page of students takes two steps: one query finds its ids, and ListStudentSummaries describes
-- them. Browsing and searching have a query each, so that both keep one good plan. A parameter inside
-- (SELECT …) is hidden from the planner, which then reuses that plan instead of planning every call.

-- name: ListStudentIDs :many
-- Walks the name index and stops at the end of the page.
SELECT students.id
FROM students
WHERE students.course_id = @course_id
  AND (students.sort_name, students.id) > (@after_sort_name::text, @after_id::uuid)
  AND CASE @filter::text
      WHEN 'active' THEN students.active
      WHEN 'archived' THEN NOT students.active
      WHEN 'debt' THEN (SELECT balance_minor > 0 FROM student_balances WHERE student_id = students.id)
      ELSE true
  END
ORDER BY students.sort_name, students.id
LIMIT (SELECT @row_limit::integer);

-- name: CountStudents :one
SELECT (SELECT count(*) FROM students WHERE students.course_id = @course_id AND active)::integer AS active_count,
       (SELECT count(*) FROM student_balances WHERE balance_minor > 0 AND student_balances.course_id = @course_id)::integer AS debt_count,
       (SELECT count(*) FROM students WHERE students.course_id = @course_id AND NOT active)::integer AS archived_count;

-- name: SearchStudentIDs :one
-- A student matches when their folded text is LIKE every pattern. source chooses where the candidates
-- come from: the trigram index, which serves one pattern, the group, or the whole course.
WITH candidates AS (
    SELECT students.id, students.sort_name, students.active, students.search_text
    FROM students
    WHERE (SELECT @source::text) = 'trigram'
      AND students.course_id = @course_id AND students.search_text LIKE (SELECT fold_text(@longest_pattern::text))
    UNION ALL
    SELECT students.id, students.sort_name, students.active, students.search_text
    FROM students
    WHERE (SELECT @source::text) = 'course' AND students.course_id = @course_id
    UNION ALL
    SELECT students.id, students.sort_name, students.active, students.search_text
    FROM students
    WHERE (SELECT @source::text) = 'group' AND students.course_id = @course_id AND students.id IN (
        SELECT enrollments.student_id FROM enrollments
        WHERE enrollments.group_id = (SELECT sqlc.narg(group_id)::uuid)
          AND (enrollments.end_date IS NULL OR enrollments.end_date >= greatest(@today::date, enrollments.start_date))
    )
), matches AS (
    SELECT candidates.id, candidates.sort_name, candidates.active,
           -- Hashing all debtors pays off only when the whole course may match.
           CASE WHEN (SELECT @source::text) = 'course'
               THEN candidates.id IN (
                   SELECT student_id FROM student_balances WHERE balance_minor > 0 AND student_balances.course_id = @course_id
               )
               ELSE coalesce((SELECT balance_minor > 0 FROM student_balances WHERE student_id = candidates.id), false)
           END AS is_in_debt
    FROM candidates
    WHERE candidates.search_text LIKE ALL (ARRAY(SELECT fold_text(unnest(@patterns::text[]))))
)
SELECT count(*) FILTER (WHERE matches.active)::integer AS active_count,
       count(*) FILTER (WHERE matches.is_in_debt)::integer AS debt_count,
       count(*) FILTER (WHERE NOT matches.active)::integer AS archived_count,
       ARRAY(
           SELECT page.id FROM matches page
           WHERE (page.sort_name, page.id) > (@after_sort_name::text, @after_id::uuid)
             AND CASE @filter::text
                 WHEN 'active' THEN page.active
                 WHEN 'archived' THEN NOT page.active
                 WHEN 'debt' THEN page.is_in_debt
                 ELSE true
             END
           ORDER BY page.sort_name, page.id
           LIMIT (SELECT @row_limit::integer)
       )::uuid[] AS student_ids
FROM matches;

-- name: ListStudentSummaries :many
SELECT students.id, students.sort_name, students.full_name, students.phone, students.discount_basis_points, students.active,
       coalesce((SELECT balance_minor FROM student_balances WHERE student_id = students.id), 0)::bigint AS balance_minor,
       coalesce(open_enrollments.group_names, '{}')::text[] AS group_names,
       coalesce(open_enrollments.is_frozen, false)::boolean AS is_frozen
FROM students
CROSS JOIN LATERAL (
    SELECT array_agg((SELECT groups.name FROM groups WHERE groups.id = enrollments.group_id)) AS group_names,
           bool_and(EXISTS (
               SELECT FROM frozen_months
               WHERE frozen_months.enrollment_id = enrollments.id AND frozen_months.month = @current_month
           )) AS is_frozen
    FROM enrollments
    WHERE enrollments.student_id = students.id
      AND (enrollments.end_date IS NULL OR enrollments.end_date >= greatest(@today::date, enrollments.start_date))
) open_enrollments
WHERE students.course_id = @course_id AND students.id = ANY (@student_ids::uuid[])
ORDER BY students.sort_name, students.id;

-- name: CourseHasGroup :one
SELECT EXISTS (SELECT FROM groups WHERE course_id = @course_id AND id = @id);

-- name: GetStudentDetail :one
SELECT sqlc.embed(students),
       coalesce((SELECT balance_minor FROM student_balances WHERE student_id = students.id), 0)::bigint AS balance_minor,
       ARRAY(
           SELECT DISTINCT charges.month FROM charges
           WHERE charges.course_id = students.course_id AND charges.student_id = students.id AND paid_minor < amount_minor
           ORDER BY charges.month
       )::date[] AS unpaid_month_starts
FROM students
WHERE students.course_id = @course_id AND students.id = @id;

-- name: ListStudentDetailEnrollments :many
SELECT sqlc.embed(enrollments), groups.name AS group_name, groups.monthly_fee_minor,
       ARRAY(
           SELECT frozen.month FROM effective_frozen_months frozen WHERE frozen.enrollment_id = enrollments.id ORDER BY frozen.month
       )::date[] AS frozen_month_starts
FROM enrollments
JOIN groups ON groups.id = enrollments.group_id
WHERE enrollments.course_id = @course_id AND enrollments.student_id = @student_id
ORDER BY enrollments.start_date DESC, enrollments.id;

-- name: ListStudentEnrollmentIDsInMonth :many
SELECT id FROM enrollments
WHERE course_id = @course_id AND student_id = @student_id AND group_id = ANY (@group_ids::uuid[])
  AND start_date <= @last_day::date AND (end_date IS NULL OR end_date >= greatest(@first_day::date, start_date));

-- name: StudentHasEnrollment :one
SELECT EXISTS (SELECT FROM enrollments WHERE course_id = @course_id AND student_id = @student_id AND id = @id);

-- name: LockStudentRecord :one
SELECT * FROM students WHERE course_id = @course_id AND id = @id FOR NO KEY UPDATE;

-- name: InsertStudent :one
INSERT INTO students (course_id, full_name, phone, parent_name, parent_phone, created_at)
VALUES (@course_id, @full_name, @phone, @parent_name, @parent_phone, @created_at)
RETURNING *;

-- name: UpdateStudentContact :exec
UPDATE students
SET full_name = @full_name, phone = @phone, parent_name = @parent_name, parent_phone = @parent_phone, version = version + 1
WHERE course_id = @course_id AND id = @id;

-- name: UpdateStudentDiscount :exec
UPDATE students SET discount_basis_points = @discount_basis_points WHERE course_id = @course_id AND id = @id;

-- name: SetStudentActive :exec
UPDATE students SET active = @active, version = version + 1 WHERE course_id = @course_id AND id = @id;
