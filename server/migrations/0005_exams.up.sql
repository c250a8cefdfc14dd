CREATE TABLE exams (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    course_id  uuid NOT NULL,
    group_id   uuid NOT NULL,
    title      text NOT NULL,
    exam_date  date NOT NULL,
    -- In whole points. Whatever changes it or a score locks this row first, so that no score
    -- exceeds it.
    max_score  integer NOT NULL CHECK (max_score BETWEEN 1 AND 10000),
    version    integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    UNIQUE (course_id, id),
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);
CREATE INDEX exams_group_index ON exams (group_id, exam_date);
CREATE INDEX exams_date_index ON exams (course_id, exam_date);

-- A student without a score has no row, which is not a zero.
CREATE TABLE exam_results (
    course_id        uuid NOT NULL,
    exam_id          uuid NOT NULL,
    student_id       uuid NOT NULL,
    -- Hundredths of a point: 34.5 is 3450.
    score_hundredths integer NOT NULL CHECK (score_hundredths BETWEEN 0 AND 1000000),
    PRIMARY KEY (exam_id, student_id),
    FOREIGN KEY (course_id, exam_id) REFERENCES exams (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
);
CREATE INDEX exam_results_student_index ON exam_results (student_id);
