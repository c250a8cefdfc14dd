-- name: InsertLinkedAccessCode :one
-- Returns no row when code_hash is taken.
WITH inserted AS (
    INSERT INTO access_codes (course_id, kind, code_hash, code_suffix, created_at)
    VALUES (@course_id, @kind, @code_hash, @code_suffix, @created_at)
    ON CONFLICT (code_hash) DO NOTHING
    RETURNING id, course_id
), links AS (
    INSERT INTO access_code_students (course_id, access_code_id, student_id)
    SELECT course_id, id, unnest(@student_ids::uuid[]) FROM inserted
)
SELECT id FROM inserted;

-- name: LockAccessCode :one
SELECT * FROM access_codes WHERE course_id = @course_id AND id = @id FOR NO KEY UPDATE;

-- name: LockActiveAccessCodesOfStudents :many
SELECT * FROM access_codes
WHERE access_codes.course_id = @course_id AND kind = @kind AND revoked_at IS NULL
  AND id = ANY(ARRAY(SELECT access_code_id FROM access_code_students WHERE student_id = ANY(@student_ids::uuid[])))
ORDER BY id
FOR NO KEY UPDATE;

-- name: MarkAccessCodeRevoked :exec
UPDATE access_codes SET revoked_at = @revoked_at WHERE course_id = @course_id AND id = @id;

-- name: ListAccessCodes :many
-- Ids are time-ordered, so they are the sort key.
SELECT * FROM access_codes
WHERE access_codes.course_id = @course_id
  AND (revoked_at IS NOT NULL) = @is_revoked::boolean
  AND access_codes.id < @before_id
  AND (sqlc.narg(student_id)::uuid IS NULL OR access_codes.id IN (
      SELECT access_code_id FROM access_code_students WHERE student_id = sqlc.narg(student_id)
  ))
  AND (@name_part::text = '' OR access_codes.id IN (
      SELECT access_code_id FROM access_code_students
      JOIN students ON students.id = access_code_students.student_id
      WHERE students.course_id = @course_id AND strpos(students.sort_name, fold_text(@name_part)) > 0
  ))
ORDER BY access_codes.id DESC
LIMIT @row_limit::integer;

-- name: ListStudentsOfAccessCodes :many
SELECT access_code_id, students.id, students.full_name
FROM access_code_students
JOIN students ON students.id = access_code_students.student_id
WHERE access_code_students.course_id = @course_id AND access_code_id = ANY(@access_code_ids::uuid[])
ORDER BY students.sort_name, students.id;

-- name: ListAccessCodeCandidates :many
SELECT id, full_name AS name FROM students
WHERE course_id = @course_id AND id = ANY(@ids::uuid[])
ORDER BY sort_name, id;

-- name: ListGroupAccessCodeStudents :many
SELECT students.id, students.full_name AS name,
       coalesce(bool_or(access_codes.kind = 'student'), false)::boolean AS has_student_code,
       coalesce(bool_or(access_codes.kind = 'parent'), false)::boolean AS has_parent_code
FROM enrollments
JOIN students ON students.id = enrollments.student_id
LEFT JOIN access_code_students ON access_code_students.student_id = students.id
LEFT JOIN access_codes ON access_codes.id = access_code_students.access_code_id
    AND access_codes.revoked_at IS NULL
WHERE enrollments.course_id = @course_id AND enrollments.group_id = @group_id
  AND (end_date IS NULL OR end_date >= greatest(@today::date, start_date))
GROUP BY students.id
ORDER BY students.sort_name, students.id;
