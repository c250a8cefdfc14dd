-- name: IsGroupTeacher :one
SELECT EXISTS (
    SELECT FROM group_shares
    WHERE group_shares.share_version_id = groups.share_version_id AND group_shares.membership_id = @membership_id
)
FROM groups
WHERE groups.course_id = @course_id AND groups.id = @group_id;

-- name: GetUserSessionMembership :one
SELECT sqlc.embed(courses), memberships.id, memberships.role, memberships.display_name
FROM sessions
JOIN memberships ON memberships.user_id = sessions.user_id
JOIN courses ON courses.id = memberships.course_id
WHERE sessions.id = @session_id AND memberships.course_id = @course_id AND memberships.active;

-- name: SessionExists :one
SELECT EXISTS (SELECT FROM sessions WHERE id = @id);

-- name: GetCodeSession :one
SELECT sqlc.embed(courses), access_codes.id, access_codes.kind,
    ARRAY(
        SELECT student_id FROM access_code_students WHERE access_code_id = access_codes.id
    )::uuid[] AS student_ids
FROM sessions
JOIN access_codes ON access_codes.id = sessions.access_code_id
JOIN courses ON courses.id = access_codes.course_id
WHERE sessions.id = @session_id AND access_codes.revoked_at IS NULL;
