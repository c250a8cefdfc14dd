package student

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/optional"
	"classtally/server/internal/phone"
	"classtally/server/internal/problem"
)

// contact holds the details of a student that do not affect their ledger.
type contact struct {
	fullName, phone, parentName, parentPhone string
}

// CreateStudent adds a student with their groups and frozen months, once per client id.
func (s *Service) CreateStudent(ctx context.Context, input api.StudentInput) (detail api.StudentDetail, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return detail, err
	}
	details, err := parseContact(input.FullName, input.Phone, input.ParentName, input.ParentPhone)
	if err != nil {
		return detail, err
	}
	now := s.clock.Now()
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		edit, err := beginCreation(ctx, queries, admin, now)
		if err != nil {
			return err
		}
		detail, err = idempotency.RunOnce(ctx, queries, admin.Course.ID, input.ClientID, input, func() (api.StudentDetail, error) {
			if err := edit.insertStudent(ctx, details); err != nil {
				return api.StudentDetail{}, err
			}
			return edit.save(ctx, api.StudentLedgerChanges{
				DiscountBasisPoints: input.DiscountBasisPoints, DiscountTiming: input.DiscountTiming,
				Leaves: input.Leaves, Joins: input.Joins, Unfreezes: input.Unfreezes, Freezes: input.Freezes,
			})
		})
		return err
	})
	return detail, err
}

// UpdateStudent replaces a student's details and applies the listed changes, in one transaction.
func (s *Service) UpdateStudent(ctx context.Context, studentID uuid.UUID, input api.StudentUpdateInput) (detail api.StudentDetail, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return detail, err
	}
	details, err := parseContact(input.FullName, input.Phone, input.ParentName, input.ParentPhone)
	if err != nil {
		return detail, err
	}
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		edit, err := beginEdit(ctx, queries, admin, s.clock.Now(), studentID, input.LedgerVersion)
		if err != nil {
			return err
		}
		if edit.student.Version != input.Version {
			return problem.StaleVersion("student")
		}
		if err := queries.UpdateStudentContact(ctx, store.UpdateStudentContactParams{
			CourseID: admin.Course.ID, ID: studentID, FullName: details.fullName, Phone: details.phone,
			ParentName: details.parentName, ParentPhone: details.parentPhone,
		}); err != nil {
			return err
		}
		detail, err = edit.save(ctx, api.StudentLedgerChanges{
			DiscountBasisPoints: input.DiscountBasisPoints, DiscountTiming: input.DiscountTiming,
			Leaves: input.Leaves, Joins: input.Joins, Unfreezes: input.Unfreezes, Freezes: input.Freezes,
		})
		return err
	})
	return detail, err
}

// PreviewStudent returns what saving the changes would do to a student's ledger, and saves nothing.
func (s *Service) PreviewStudent(ctx context.Context, input api.StudentPreviewInput) (effect api.LedgerEffect, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return effect, err
	}
	err = billing.RunOrPreview(ctx, s.db, admin.Course, s.clock.Now(), true, func(queries *store.Queries) error {
		var edit *studentEdit
		if input.StudentID == nil {
			if edit, err = beginCreation(ctx, queries, admin, s.clock.Now()); err == nil {
				err = edit.insertStudent(ctx, contact{fullName: "This student"})
			}
		} else {
			edit, err = beginEdit(ctx, queries, admin, s.clock.Now(), *input.StudentID, nil)
		}
		if err != nil {
			return err
		}
		if err := edit.applyChanges(ctx, input.Changes); err != nil {
			return err
		}
		effect, err = edit.ledger.FinishWithEffect(ctx, edit.student.ID)
		return err
	})
	return effect, err
}

func parseContact(fullName string, phoneNumber, parentName, parentPhone *string) (contact, error) {
	details := contact{
		fullName: collapseSpaces(&fullName), phone: collapseSpaces(phoneNumber),
		parentName: collapseSpaces(parentName), parentPhone: collapseSpaces(parentPhone),
	}
	const invalidPhoneMessage = "Enter one phone number, with 5 to 15 digits"
	var fieldErrors []api.FieldError
	if details.fullName == "" {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "fullName", Message: "Enter the student's name"})
	}
	if details.phone != "" && !phone.IsValid(details.phone) {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "phone", Message: invalidPhoneMessage})
	}
	if details.parentPhone != "" && !phone.IsValid(details.parentPhone) {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "parentPhone", Message: invalidPhoneMessage})
	}
	if len(fieldErrors) > 0 {
		return contact{}, problem.InvalidFields(fieldErrors, fmt.Sprintf("%s is blank or malformed", fieldErrors[0].Field))
	}
	return details, nil
}

func collapseSpaces(text *string) string {
	return strings.Join(strings.Fields(optional.GetOrZero(text)), " ")
}
