-- name: GetSavedRequest :one
SELECT request_hash, result FROM saved_requests WHERE course_id = @course_id AND client_id = @client_id;

-- name: InsertSavedRequest :exec
INSERT INTO saved_requests (course_id, client_id, request_hash, result)
VALUES (@course_id, @client_id, @request_hash, @result);
