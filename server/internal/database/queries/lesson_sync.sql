-- name: ListLessonEdits :many
SELECT * FROM lesson_edits WHERE course_id = @course_id AND lesson_id = ANY(@lesson_ids::uuid[]);

-- name: ListLessonEditTargets :many
-- The students and topics that an edit in these groups may name. Enrollment dates and freezes do
-- not matter, so a roster change rejects no queued edit.
SELECT enrollments.group_id, 'student' AS kind, enrollments.student_id AS id FROM enrollments
WHERE enrollments.course_id = @course_id AND enrollments.group_id = ANY(@group_ids::uuid[])
UNION ALL
SELECT syllabus_topics.group_id, 'topic' AS kind, syllabus_topics.id FROM syllabus_topics
WHERE syllabus_topics.course_id = @course_id AND syllabus_topics.group_id = ANY(@group_ids::uuid[]);

-- name: InsertLessonEdits :exec
INSERT INTO lesson_edits (course_id, device_id, lesson_id, client_id, field, student_id, edited_at)
SELECT @course_id, @device_id, unnest(@lesson_ids::uuid[]), unnest(@client_ids::text[]),
       unnest(@fields::text[]), unnest(@student_ids::uuid[]), unnest(@edit_times::timestamptz[]);

-- name: UpsertAttendance :exec
INSERT INTO attendance (course_id, lesson_id, student_id, status)
SELECT @course_id, unnest(@lesson_ids::uuid[]), unnest(@student_ids::uuid[]), unnest(@statuses::text[])
ON CONFLICT (lesson_id, student_id) DO UPDATE SET status = excluded.status;

-- name: DeleteAttendance :exec
DELETE FROM attendance WHERE course_id = @course_id AND lesson_id = @lesson_id AND student_id = @student_id;

-- name: UpsertGrades :exec
INSERT INTO grades (course_id, lesson_id, student_id, score)
SELECT @course_id, unnest(@lesson_ids::uuid[]), unnest(@student_ids::uuid[]), unnest(@scores::integer[])
ON CONFLICT (lesson_id, student_id) DO UPDATE SET score = excluded.score;

-- name: DeleteGrade :exec
DELETE FROM grades WHERE course_id = @course_id AND lesson_id = @lesson_id AND student_id = @student_id;

-- name: SetLessonTopic :exec
UPDATE lessons SET topic_id = @topic_id WHERE course_id = @course_id AND id = @id;

-- name: SetLessonNotes :exec
UPDATE lessons SET notes = coalesce(sqlc.narg(notes), '') WHERE course_id = @course_id AND id = @id;
