-- name: LockSyllabus :exec
-- Serializes the changes to one group's topics. It does not block rows that refer to the group.
SELECT FROM groups WHERE course_id = @course_id AND id = @group_id FOR NO KEY UPDATE;

-- name: ListSyllabusTopics :many
SELECT syllabus_topics.id, syllabus_topics.title, covered_topics.covered_on
FROM syllabus_topics
LEFT JOIN covered_topics ON covered_topics.group_id = @group_id AND covered_topics.topic_id = syllabus_topics.id
WHERE syllabus_topics.course_id = @course_id AND syllabus_topics.group_id = @group_id
ORDER BY syllabus_topics.position;

-- name: GetSyllabusTopicGroupID :one
SELECT group_id FROM syllabus_topics WHERE course_id = @course_id AND id = @id;

-- name: AppendSyllabusTopics :exec
INSERT INTO syllabus_topics (course_id, group_id, position, title)
SELECT @course_id, @group_id, last_topic.position + added.position, added.title
FROM unnest(@titles::text[]) WITH ORDINALITY AS added (title, position),
     (SELECT coalesce(max(position), 0) AS position FROM syllabus_topics WHERE group_id = @group_id) AS last_topic;

-- name: ReorderSyllabusTopics :exec
UPDATE syllabus_topics SET position = array_position(@topic_ids::uuid[], id)
WHERE course_id = @course_id AND group_id = @group_id;

-- name: RenameSyllabusTopic :exec
UPDATE syllabus_topics SET title = @title WHERE course_id = @course_id AND id = @id;

-- name: DeleteSyllabusTopic :exec
DELETE FROM syllabus_topics WHERE course_id = @course_id AND id = @id;

-- name: GetGroupReference :one
SELECT id, name FROM groups WHERE course_id = @course_id AND id = @id;
