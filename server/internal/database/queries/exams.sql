-- name: ListExams :many
-- The averages are 0 for an exam without scores.
SELECT exams.id, exams.title, exams.exam_date, exams.max_score,
       count(exam_results.score_hundredths)::integer AS scored_count,
       coalesce(round(avg(exam_results.score_hundredths)), 0)::integer AS average_hundredths,
       coalesce(round(avg(exam_results.score_hundredths) * 100 / exams.max_score), 0)::integer AS average_basis_points
FROM exams
LEFT JOIN exam_results ON exam_results.exam_id = exams.id
WHERE exams.course_id = @course_id AND exams.group_id = @group_id
  AND (sqlc.narg(exam_id)::uuid IS NULL OR exams.id = sqlc.narg(exam_id))
GROUP BY exams.id
ORDER BY exams.exam_date DESC, exams.id DESC;

-- name: GetExam :one
SELECT * FROM exams WHERE course_id = @course_id AND id = @id;

-- name: LockExam :one
SELECT * FROM exams WHERE course_id = @course_id AND id = @id FOR UPDATE;

-- name: InsertExam :one
INSERT INTO exams (course_id, group_id, title, exam_date, max_score, created_at)
VALUES (@course_id, @group_id, @title, @exam_date, @max_score, @created_at)
RETURNING *;

-- name: UpdateExam :one
UPDATE exams SET title = @title, exam_date = @exam_date, max_score = @max_score, version = version + 1
WHERE course_id = @course_id AND id = @id
RETURNING *;

-- name: DeleteExam :exec
DELETE FROM exams WHERE course_id = @course_id AND id = @id;

-- name: ListExamRoster :many
SELECT students.id, students.full_name, exam_results.score_hundredths
FROM students
LEFT JOIN exam_results ON exam_results.exam_id = @exam_id AND exam_results.student_id = students.id
WHERE students.course_id = @course_id AND students.id IN (
    SELECT enrollments.student_id FROM enrollments
    WHERE enrollments.group_id = @group_id
      AND enrollments.start_date <= @exam_date
      AND (enrollments.end_date IS NULL OR @exam_date <= enrollments.end_date)
      AND NOT EXISTS (
          SELECT FROM frozen_months
          WHERE frozen_months.enrollment_id = enrollments.id AND frozen_months.month = @exam_month
      )
    UNION
    SELECT scored.student_id FROM exam_results scored WHERE scored.exam_id = @exam_id
)
ORDER BY students.sort_name, students.id;

-- name: UpsertExamResults :exec
INSERT INTO exam_results (course_id, exam_id, student_id, score_hundredths)
SELECT @course_id, @exam_id, unnest(@student_ids::uuid[]), unnest(@scores_hundredths::integer[])
ON CONFLICT (exam_id, student_id) DO UPDATE SET score_hundredths = excluded.score_hundredths;

-- name: DeleteExamResults :exec
DELETE FROM exam_results
WHERE course_id = @course_id AND exam_id = @exam_id AND student_id = ANY (@student_ids::uuid[]);
