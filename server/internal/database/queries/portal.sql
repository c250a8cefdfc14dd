-- name: ListPortalLessons :many
-- One row per lesson and student, for the lesson lesson_id or for those that are, or were before a
-- move, from first_date to last_date. A student is in a lesson when they are on its roster or were
-- marked in it.
SELECT sqlc.embed(lessons), groups.name AS group_name, memberships.display_name AS teacher_name,
       syllabus_topics.title AS topic_title, students.id AS student_id,
       students.full_name AS student_name, attendance.status, grades.score
FROM students
JOIN lessons ON lessons.group_id = ANY(ARRAY(SELECT group_id FROM enrollments WHERE enrollments.student_id = students.id))
JOIN groups ON groups.id = lessons.group_id
JOIN memberships ON memberships.id = lessons.teacher_membership_id
LEFT JOIN syllabus_topics ON syllabus_topics.id = lessons.topic_id
LEFT JOIN attendance ON attendance.lesson_id = lessons.id AND attendance.student_id = students.id
    AND lessons.state = 'done'
LEFT JOIN grades ON grades.lesson_id = lessons.id AND grades.student_id = students.id
    AND lessons.state = 'done'
WHERE students.course_id = @course_id AND students.id = ANY(@student_ids::uuid[])
  AND (lessons.id = sqlc.narg(lesson_id)::uuid
       OR lessons.lesson_date BETWEEN sqlc.narg(first_date)::date AND sqlc.narg(last_date)::date
       OR lessons.moved_from_date BETWEEN sqlc.narg(first_date)::date AND sqlc.narg(last_date)::date)
  AND (attendance.status IS NOT NULL OR grades.score IS NOT NULL OR EXISTS (
      SELECT FROM lesson_rosters
      WHERE lesson_rosters.lesson_id = lessons.id AND lesson_rosters.student_id = students.id
  ))
ORDER BY lessons.scheduled_start, lessons.id, students.sort_name;

-- name: GetPortalBalance :one
SELECT coalesce(sum(balance_minor), 0)::bigint FROM student_balances
WHERE course_id = @course_id AND student_id = @student_id;
