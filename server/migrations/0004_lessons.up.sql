CREATE TABLE syllabus_topics (
    id        uuid PRIMARY KEY DEFAULT generate_id(),
    course_id uuid NOT NULL,
    group_id  uuid NOT NULL,
    -- Orders the topics of a group. Values may have gaps.
    position  integer NOT NULL,
    title     text NOT NULL,
    UNIQUE (group_id, id),
    -- Deferred, so that a transaction can reorder topics.
    UNIQUE (group_id, position) DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE
);

-- Dates on which the course is closed, both ends included. Their lessons are cancelled.
CREATE TABLE closed_ranges (
    id         uuid PRIMARY KEY DEFAULT generate_id(),
    course_id  uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    first_date date NOT NULL,
    last_date  date NOT NULL,
    title      text NOT NULL,
    UNIQUE (course_id, id),
    CHECK (first_date <= last_date)
);

-- How far ahead a course's lessons are generated. Whatever generates lessons or closes dates
-- locks this row first.
CREATE TABLE lesson_horizons (
    course_id       uuid PRIMARY KEY REFERENCES courses ON DELETE CASCADE,
    generated_until date
);

CREATE TABLE lessons (
    id                      uuid PRIMARY KEY DEFAULT generate_id(),
    course_id               uuid NOT NULL,
    group_id                uuid NOT NULL,
    -- Who will teach the lesson or, once it has started, who taught it.
    teacher_membership_id   uuid NOT NULL,
    -- An admin chose the teacher for this lesson alone. That teacher has access to the lesson,
    -- and a change to the group's teachers does not replace them.
    has_substitute          boolean NOT NULL DEFAULT false,
    state                   text NOT NULL DEFAULT 'scheduled'
                            CHECK (state IN ('scheduled', 'inProgress', 'done', 'cancelled')),

    -- The start on the course's clocks (minutes after midnight), and the same as an instant.
    lesson_date             date NOT NULL,
    start_minute            integer NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    scheduled_start         timestamptz NOT NULL,
    duration_minutes        integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
    -- The occurrence of a weekly slot that the lesson stands for, wherever it was moved. NULL for
    -- an extra lesson.
    slot_date               date,
    slot_start_minute       integer,
    -- The start before the first move. NULL unless the lesson is moved.
    moved_from_date         date,
    moved_from_start_minute integer,
    -- Set when closing dates cancelled the lesson. Reopening them restores it.
    closed_range_id         uuid,

    -- When the teacher started and finished. Offline, that is earlier than the server learns it.
    started_at              timestamptz,
    finished_at             timestamptz,
    -- The teacher's edit window runs from this instant.
    finish_received_at      timestamptz,
    topic_id                uuid,
    -- Written by staff, for staff. Never shown to an access code.
    notes                   text NOT NULL DEFAULT '',

    UNIQUE (course_id, id),
    UNIQUE (group_id, slot_date, slot_start_minute),
    FOREIGN KEY (course_id, group_id) REFERENCES groups (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, teacher_membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, closed_range_id) REFERENCES closed_ranges (course_id, id) ON DELETE SET NULL (closed_range_id),
    FOREIGN KEY (group_id, topic_id) REFERENCES syllabus_topics (group_id, id) ON DELETE SET NULL (topic_id),
    CHECK ((slot_date IS NULL) = (slot_start_minute IS NULL)),
    CHECK ((moved_from_date IS NULL) = (moved_from_start_minute IS NULL)),
    CHECK (closed_range_id IS NULL OR state = 'cancelled'),
    CHECK ((started_at IS NOT NULL) = (state IN ('inProgress', 'done'))),
    CHECK ((finished_at IS NOT NULL) = (state = 'done')),
    CHECK ((finish_received_at IS NOT NULL) = (state = 'done'))
);
CREATE INDEX lessons_date_index ON lessons (course_id, lesson_date, start_minute);
CREATE INDEX lessons_group_index ON lessons (group_id, lesson_date, start_minute);
CREATE INDEX lessons_teacher_index ON lessons (teacher_membership_id, lesson_date);
CREATE INDEX lessons_unfinished_index ON lessons (course_id, lesson_date, start_minute)
    WHERE state IN ('scheduled', 'inProgress');
CREATE INDEX lessons_upcoming_index ON lessons (scheduled_start) WHERE state = 'scheduled';
CREATE INDEX lessons_topic_index ON lessons (topic_id) WHERE topic_id IS NOT NULL;
CREATE INDEX lessons_closed_range_index ON lessons (closed_range_id) WHERE closed_range_id IS NOT NULL;

-- An unmarked student has no row.
CREATE TABLE attendance (
    course_id  uuid NOT NULL,
    lesson_id  uuid NOT NULL,
    student_id uuid NOT NULL,
    status     text NOT NULL CHECK (status IN ('present', 'absent', 'late')),
    PRIMARY KEY (lesson_id, student_id),
    FOREIGN KEY (course_id, lesson_id) REFERENCES lessons (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
);
CREATE INDEX attendance_student_index ON attendance (student_id);

-- A student without a grade has no row, which is not a zero.
CREATE TABLE grades (
    course_id  uuid NOT NULL,
    lesson_id  uuid NOT NULL,
    student_id uuid NOT NULL,
    score      integer NOT NULL CHECK (score BETWEEN 0 AND 100),
    PRIMARY KEY (lesson_id, student_id),
    FOREIGN KEY (course_id, lesson_id) REFERENCES lessons (course_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
);
CREATE INDEX grades_student_index ON grades (student_id);

-- The sync items that changed a lesson. They make a replay harmless, and give each field the time
-- of its last edit, so that the later edit wins. Only the sync reads them.
CREATE TABLE lesson_edits (
    course_id  uuid NOT NULL,
    lesson_id  uuid NOT NULL,
    client_id  text NOT NULL,
    device_id  text NOT NULL,
    field      text NOT NULL CHECK (field IN ('attendance', 'grade', 'topic', 'notes')),
    -- With field, identifies the edited value. The nil UUID for topic and notes.
    student_id uuid NOT NULL,
    -- On the server's clock.
    edited_at  timestamptz NOT NULL,
    PRIMARY KEY (lesson_id, client_id),
    FOREIGN KEY (course_id, lesson_id) REFERENCES lessons (course_id, id) ON DELETE CASCADE
);

-- The students expected at each lesson: enrolled on its date and not frozen in its month. Filter
-- by lesson_id or student_id. A lesson's marks may name other students, who left it later.
CREATE VIEW lesson_rosters AS
SELECT lessons.course_id, lessons.id AS lesson_id, enrollments.student_id
FROM lessons
JOIN enrollments ON enrollments.group_id = lessons.group_id
    AND enrollments.start_date <= lessons.lesson_date
    AND (enrollments.end_date IS NULL OR lessons.lesson_date <= enrollments.end_date)
WHERE NOT EXISTS (
    SELECT FROM frozen_months
    WHERE frozen_months.enrollment_id = enrollments.id
      AND frozen_months.month = date_trunc('month', lessons.lesson_date::timestamp)::date
);

-- The teachers who may see and teach each lesson: its group's teachers, and its substitute. A
-- substitute who is one of the group's teachers has two rows.
CREATE VIEW lesson_teachers AS
SELECT lessons.course_id, lessons.id AS lesson_id, lessons.lesson_date, lessons.state, group_teachers.membership_id
FROM lessons
JOIN group_teachers ON group_teachers.group_id = lessons.group_id
UNION ALL
SELECT course_id, id AS lesson_id, lesson_date, state, teacher_membership_id AS membership_id
FROM lessons
WHERE has_substitute;

-- A lesson with the names and counts that staff screens show. An absent title is empty. Subqueries
-- run only for the rows of a page, where joins would run for every row before the LIMIT.
CREATE VIEW lesson_summaries AS
SELECT lessons.*,
       (SELECT name FROM groups WHERE groups.id = lessons.group_id)::text AS group_name,
       (SELECT display_name FROM memberships WHERE memberships.id = lessons.teacher_membership_id)::text AS teacher_name,
       coalesce((SELECT title FROM syllabus_topics WHERE syllabus_topics.id = lessons.topic_id), '')::text AS topic_title,
       coalesce((SELECT title FROM closed_ranges WHERE closed_ranges.id = lessons.closed_range_id), '')::text AS closed_range_title,
       (SELECT count(*) FROM attendance WHERE attendance.lesson_id = lessons.id)::integer AS marked_count,
       (SELECT count(*) FROM attendance WHERE attendance.lesson_id = lessons.id AND attendance.status <> 'absent')::integer AS attended_count
FROM lessons;

-- A topic is covered once a done lesson names it. covered_on is the first such lesson's date.
CREATE VIEW covered_topics AS
SELECT course_id, group_id, topic_id::uuid AS topic_id, min(lesson_date)::date AS covered_on
FROM lessons
WHERE state = 'done' AND topic_id IS NOT NULL
GROUP BY course_id, group_id, topic_id;

-- The marks of done lessons, which alone count in rates, averages and reports. The attendance
-- rate is the share of these rows whose status is not 'absent'.
CREATE VIEW recorded_attendance AS
SELECT lessons.course_id, lessons.group_id, attendance.lesson_id, lessons.lesson_date,
       lessons.start_minute, attendance.student_id, attendance.status
FROM attendance
JOIN lessons ON lessons.id = attendance.lesson_id
WHERE lessons.state = 'done';

CREATE VIEW recorded_grades AS
SELECT lessons.course_id, lessons.group_id, grades.lesson_id, lessons.lesson_date,
       lessons.start_minute, grades.student_id, grades.score
FROM grades
JOIN lessons ON lessons.id = grades.lesson_id
WHERE lessons.state = 'done';

-- The stored count of done lessons by who taught them and by the month of lesson_date, for
-- per-lesson salaries. Only count_done_lesson writes it. A count may be zero.
CREATE TABLE teacher_month_lessons (
    course_id     uuid NOT NULL,
    membership_id uuid NOT NULL,
    month         date NOT NULL CHECK (extract(day FROM month) = 1),
    lesson_count  integer NOT NULL CHECK (lesson_count >= 0),
    PRIMARY KEY (course_id, membership_id, month) INCLUDE (lesson_count),
    FOREIGN KEY (course_id, membership_id) REFERENCES memberships (course_id, id) ON DELETE CASCADE
);

-- A done lesson is deleted only with its course, so deletion needs no trigger.
CREATE FUNCTION count_done_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND OLD.state = 'done' THEN
        UPDATE teacher_month_lessons SET lesson_count = lesson_count - 1
        WHERE course_id = OLD.course_id
          AND membership_id = OLD.teacher_membership_id
          AND month = date_trunc('month', OLD.lesson_date::timestamp)::date;
    END IF;
    IF NEW.state = 'done' THEN
        INSERT INTO teacher_month_lessons AS stored (course_id, membership_id, month, lesson_count)
        VALUES (NEW.course_id, NEW.teacher_membership_id, date_trunc('month', NEW.lesson_date::timestamp)::date, 1)
        ON CONFLICT (course_id, membership_id, month) DO UPDATE SET lesson_count = stored.lesson_count + 1;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER lessons_count_inserted AFTER INSERT ON lessons
    FOR EACH ROW WHEN (NEW.state = 'done') EXECUTE FUNCTION count_done_lesson();
CREATE TRIGGER lessons_count_updated AFTER UPDATE OF state, teacher_membership_id, lesson_date ON lessons
    FOR EACH ROW WHEN (OLD.state = 'done' OR NEW.state = 'done') EXECUTE FUNCTION count_done_lesson();
