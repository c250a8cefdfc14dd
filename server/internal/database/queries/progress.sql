-- name: ListProgressGroups :many
-- With teacher_id, only the groups that this teacher teaches now. An enrollment that ends before
-- it starts was withdrawn.
SELECT groups.id, groups.name,
       bool_or(end_date IS NULL OR end_date >= @today::date)::boolean AS is_current
FROM enrollments
JOIN groups ON groups.id = enrollments.group_id
WHERE enrollments.course_id = @course_id AND enrollments.student_id = @student_id
  AND (end_date IS NULL OR end_date >= start_date)
  AND (sqlc.narg(teacher_id)::uuid IS NULL OR EXISTS (
      SELECT FROM group_shares
      WHERE group_shares.share_version_id = groups.share_version_id
        AND group_shares.membership_id = sqlc.narg(teacher_id)
  ))
GROUP BY groups.id
ORDER BY groups.name, groups.id;

-- name: CountProgressAttendance :one
SELECT count(*) FILTER (WHERE status = 'present')::integer AS present_count,
       count(*) FILTER (WHERE status = 'late')::integer AS late_count,
       count(*) FILTER (WHERE status = 'absent')::integer AS absent_count
FROM recorded_attendance
WHERE course_id = @course_id AND student_id = @student_id AND group_id = ANY(@group_ids::uuid[]);

-- name: ListProgressMarks :many
SELECT lesson_date, groups.name AS group_name, status
FROM recorded_attendance
JOIN groups ON groups.id = recorded_attendance.group_id
WHERE recorded_attendance.course_id = @course_id AND student_id = @student_id
  AND group_id = ANY(@group_ids::uuid[])
  AND lesson_date BETWEEN @first_date::date AND @last_date::date
ORDER BY lesson_date, start_minute;

-- name: ListProgressGrades :many
SELECT lesson_id, lesson_date, groups.name AS group_name, score
FROM recorded_grades
JOIN groups ON groups.id = recorded_grades.group_id
WHERE recorded_grades.course_id = @course_id AND student_id = @student_id
  AND group_id = ANY(@group_ids::uuid[])
ORDER BY lesson_date DESC, start_minute DESC, lesson_id
LIMIT @row_limit::integer;

-- name: ListProgressExamResults :many
SELECT exams.id, exams.title, exams.exam_date, groups.name AS group_name,
       exam_results.score_hundredths, exams.max_score
FROM exam_results
JOIN exams ON exams.id = exam_results.exam_id
JOIN groups ON groups.id = exams.group_id
WHERE exam_results.course_id = @course_id AND exam_results.student_id = @student_id
  AND exams.group_id = ANY(@group_ids::uuid[])
ORDER BY exams.exam_date DESC, exams.id DESC;

-- name: ListProgressSyllabuses :many
SELECT groups.id, groups.name,
       count(*)::integer AS topic_count,
       count(covered.topic_id)::integer AS covered_count,
       coalesce(
           (array_agg(topics.title ORDER BY topics.position) FILTER (WHERE covered.topic_id IS NULL))[1], ''
       )::text AS next_topic_title
FROM groups
JOIN syllabus_topics AS topics ON topics.group_id = groups.id
LEFT JOIN covered_topics AS covered ON covered.topic_id = topics.id
    AND covered.group_id = ANY(@group_ids::uuid[])
WHERE groups.course_id = @course_id AND groups.id = ANY(@group_ids::uuid[])
GROUP BY groups.id
ORDER BY groups.name, groups.id;
