package accesscode

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/auth"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// maxGenerationAttempts bounds the retries after a generated code equals an existing one.
const maxGenerationAttempts = 5

// issuer changes access codes for one admin, inside one transaction.
type issuer struct {
	queries *store.Queries
	admin   access.Member
	now     time.Time
	codeKey []byte
}

func (i issuer) loadStudents(ctx context.Context, studentIDs []uuid.UUID) ([]api.NamedReference, error) {
	rows, err := i.queries.ListAccessCodeCandidates(ctx, store.ListAccessCodeCandidatesParams{
		CourseID: i.admin.Course.ID, Ids: studentIDs,
	})
	if err != nil {
		return nil, err
	}
	if len(rows) != len(studentIDs) {
		return nil, problem.NotFound("student")
	}
	students := make([]api.NamedReference, len(rows))
	for index, row := range rows {
		students[index] = api.NamedReference(row)
	}
	return students, nil
}

func (i issuer) lockCode(ctx context.Context, codeID uuid.UUID) (store.AccessCode, error) {
	code, err := i.queries.LockAccessCode(ctx, store.LockAccessCodeParams{CourseID: i.admin.Course.ID, ID: codeID})
	return code, problem.NotFoundIfNoRows(err, "access code")
}

func (i issuer) issueCode(ctx context.Context, kind api.AccessCodeKind, students []api.NamedReference) (api.IssuedAccessCode, error) {
	studentIDs := make([]uuid.UUID, len(students))
	for index, student := range students {
		studentIDs[index] = student.ID
	}
	for range maxGenerationAttempts {
		generated := auth.GenerateCode(i.codeKey)
		codeID, err := i.queries.InsertLinkedAccessCode(ctx, store.InsertLinkedAccessCodeParams{
			CourseID: i.admin.Course.ID, Kind: string(kind), CodeHash: generated.Hash,
			CodeSuffix: generated.Suffix, CreatedAt: i.now, StudentIds: studentIDs,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			continue
		}
		if err != nil {
			return api.IssuedAccessCode{}, err
		}
		summary := fmt.Sprintf("Generated a %s code ending in %s", kind, generated.Suffix)
		issued := api.IssuedAccessCode{ID: codeID, Kind: kind, Code: generated.Text, Students: students}
		return issued, i.recordAudit(ctx, "accessCode.create", summary, students)
	}
	return api.IssuedAccessCode{}, fmt.Errorf("no unused access code in %d attempts", maxGenerationAttempts)
}

// revokeCode revokes a locked, active code, and returns its students.
func (i issuer) revokeCode(ctx context.Context, code store.AccessCode) ([]api.NamedReference, error) {
	err := i.queries.MarkAccessCodeRevoked(ctx, store.MarkAccessCodeRevokedParams{
		CourseID: code.CourseID, ID: code.ID, RevokedAt: &i.now,
	})
	if err != nil {
		return nil, err
	}
	codeIDs := []uuid.UUID{code.ID}
	if err := i.queries.DeleteAccessCodeSessions(ctx, codeIDs); err != nil {
		return nil, err
	}
	studentsByCode, err := loadLinkedStudents(ctx, i.queries, code.CourseID, codeIDs)
	if err != nil {
		return nil, err
	}
	students := studentsByCode[code.ID]
	summary := fmt.Sprintf("Revoked the %s code ending in %s", code.Kind, code.CodeSuffix)
	return students, i.recordAudit(ctx, "accessCode.revoke", summary, students)
}

func (i issuer) replaceCode(ctx context.Context, code store.AccessCode) (api.IssuedAccessCode, error) {
	students, err := i.revokeCode(ctx, code)
	if err != nil {
		return api.IssuedAccessCode{}, err
	}
	return i.issueCode(ctx, api.AccessCodeKind(code.Kind), students)
}

// recordAudit writes one entry per student, so that the log's student filter finds each.
func (i issuer) recordAudit(ctx context.Context, action, summary string, students []api.NamedReference) error {
	for _, student := range students {
		err := audit.Record(ctx, i.queries, audit.Entry{
			CourseID: i.admin.Course.ID, ActorID: &i.admin.ID, Time: i.now,
			Action: action, Summary: summary, StudentID: &student.ID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
