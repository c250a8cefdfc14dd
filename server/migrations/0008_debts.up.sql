-- The last day on which staff reminded a student of their debt.
CREATE TABLE debt_reminders (
    student_id  uuid PRIMARY KEY,
    course_id   uuid NOT NULL,
    reminded_on date NOT NULL,
    FOREIGN KEY (course_id, student_id) REFERENCES students (course_id, id) ON DELETE CASCADE
);

-- Pages "Carried from frozen months".
CREATE INDEX charges_carried_index ON charges (course_id, month, sequence_number) WHERE carried_from_frozen;
