package roster

import (
	"cmp"
	"fmt"
	"slices"
)

// PlanInput is the state of the course and the admin's decisions.
type PlanInput struct {
	Groups           []Group
	ExistingStudents []ExistingStudent
	GroupChoices     []GroupChoice
	// DistinctRowNumbers are the likely duplicates that the admin says are other people.
	DistinctRowNumbers []int
}

// Duplicate is a row that may or may not be a student whom the course or the file already has.
type Duplicate struct {
	RowNumber int
	FullName  string
	// Reason is in the user's words.
	Reason string
	// IsInFile is true when the other student is an earlier row, with which this one is merged
	// unless IsDistinct. Otherwise the row is left out unless IsDistinct.
	IsInFile   bool
	IsDistinct bool
}

// Plan is what an import would do with each record.
type Plan struct {
	Students       []*Student
	Duplicates     []Duplicate
	InvalidRecords []Record
	SkippedRows    []SkippedRow
	GroupMatches   []*GroupMatch
}

// BuildPlan merges the records of each student and sets aside those that the course already has.
func BuildPlan(records []Record, input PlanInput) Plan {
	builder := planBuilder{
		existing:          newExistingIndex(input.ExistingStudents),
		studentsByNameKey: map[string][]*Student{},
		distinctRows:      map[int]bool{},
	}
	for _, rowNumber := range input.DistinctRowNumbers {
		builder.distinctRows[rowNumber] = true
	}
	resolver := newGroupResolver(input.Groups, input.GroupChoices)
	for _, record := range records {
		if builder.existing.contains(record.getIdentity()) {
			builder.skipRecord(record, "Already in the course")
			continue
		}
		groups, message := resolver.resolveGroups(record)
		if message != "" {
			record.Errors = append([]string{message}, record.Errors...)
		}
		if len(record.Errors) > 0 {
			builder.plan.InvalidRecords = append(builder.plan.InvalidRecords, record)
			continue
		}
		builder.addRecord(record, groups)
	}
	builder.withholdIncompleteStudents()
	builder.plan.GroupMatches = resolver.matches
	return builder.plan
}

type planBuilder struct {
	plan              Plan
	existing          existingIndex
	studentsByNameKey map[string][]*Student
	distinctRows      map[int]bool
}

func (r Record) getIdentity() Identity {
	return Identity{FullName: r.FullName, Phone: r.Phone, ParentPhone: r.ParentPhone}
}

func (r Record) listEntries(groups []Group) []Entry {
	entries := make([]Entry, max(len(groups), 1))
	for index := range entries {
		entries[index].RowNumber = r.RowNumber
		if index < len(groups) {
			entries[index].Group = &groups[index]
		}
	}
	entries[0].OpeningBalanceMinor = r.OpeningBalanceMinor
	return entries
}

func (b *planBuilder) addRecord(record Record, groups []Group) {
	identity, entries := record.getIdentity(), record.listEntries(groups)
	nameKey := toNameKey(record.FullName)

	if earlier, match := findNamesake(b.studentsByNameKey[nameKey], identity); earlier != nil {
		reason := fmt.Sprintf("Same name as row %d, with no phone to compare", earlier.Entries[0].RowNumber)
		if match == contactsEqual || !b.reportDuplicate(record, reason, true) {
			b.mergeRecord(earlier, record, entries)
			return
		}
	} else if reason := b.existing.describeSimilar(identity); reason != "" && !b.reportDuplicate(record, reason, false) {
		return
	}

	student := &Student{
		Identity: identity, ImportKey: identity.computeImportKey(), ParentName: record.ParentName,
		DiscountBasisPoints: record.DiscountBasisPoints, Entries: entries,
	}
	b.plan.Students = append(b.plan.Students, student)
	b.studentsByNameKey[nameKey] = append(b.studentsByNameKey[nameKey], student)
}

// findNamesake returns the namesake with the same phone, or else the first whose phone is unknown.
func findNamesake(namesakes []*Student, identity Identity) (*Student, contactMatch) {
	// Only the latest are compared, so that a file that repeats one name is not quadratic.
	const maxComparisonCount = 50
	namesakes = namesakes[max(len(namesakes)-maxComparisonCount, 0):]
	for _, match := range []contactMatch{contactsEqual, contactsUnknown} {
		for _, student := range namesakes {
			if student.compareContacts(identity) == match {
				return student, match
			}
		}
	}
	return nil, contactsDifferent
}

// reportDuplicate lists record as a likely duplicate, and returns whether it is another person.
func (b *planBuilder) reportDuplicate(record Record, reason string, isInFile bool) bool {
	isDistinct := b.distinctRows[record.RowNumber]
	b.plan.Duplicates = append(b.plan.Duplicates, Duplicate{
		RowNumber: record.RowNumber, FullName: record.FullName, Reason: reason, IsInFile: isInFile, IsDistinct: isDistinct,
	})
	return isDistinct
}

func (b *planBuilder) mergeRecord(student *Student, record Record, entries []Entry) {
	if discount, other := record.DiscountBasisPoints, student.DiscountBasisPoints; discount != nil && other != nil && *discount != *other {
		b.rejectRecord(record, fmt.Sprintf("The discount differs from this student's in row %d", student.Entries[0].RowNumber))
		return
	}
	for _, entry := range entries {
		index := slices.IndexFunc(student.Entries, entry.hasSameGroup)
		if index < 0 {
			continue
		}
		if earlier := student.Entries[index]; len(entries) == 1 && earlier.OpeningBalanceMinor == entry.OpeningBalanceMinor {
			b.skipRecord(record, fmt.Sprintf("Repeats row %d", earlier.RowNumber))
		} else {
			b.rejectRecord(record, fmt.Sprintf("Row %d has the same student and group. Keep one row, with the whole balance", earlier.RowNumber))
		}
		return
	}
	student.Entries = append(student.Entries, entries...)
	student.Phone = cmp.Or(student.Phone, record.Phone)
	student.ParentName = cmp.Or(student.ParentName, record.ParentName)
	student.ParentPhone = cmp.Or(student.ParentPhone, record.ParentPhone)
	student.DiscountBasisPoints = cmp.Or(student.DiscountBasisPoints, record.DiscountBasisPoints)
}

// withholdIncompleteStudents rejects the valid rows of a student who also has an invalid one.
// Adding the student now would make a later import skip the corrected row, and its debt with it.
func (b *planBuilder) withholdIncompleteStudents() {
	withheld := map[*Student]bool{}
	for _, invalid := range b.plan.InvalidRecords {
		student, _ := findNamesake(b.studentsByNameKey[toNameKey(invalid.FullName)], invalid.getIdentity())
		if student == nil || withheld[student] {
			continue
		}
		withheld[student] = true
		for _, rowNumber := range student.ListRowNumbers() {
			b.rejectRecord(Record{RowNumber: rowNumber, FullName: student.FullName},
				fmt.Sprintf("This student is also in row %d, which has an error", invalid.RowNumber))
		}
	}
	b.plan.Students = slices.DeleteFunc(b.plan.Students, func(student *Student) bool { return withheld[student] })
	slices.SortFunc(b.plan.InvalidRecords, func(a, b Record) int { return a.RowNumber - b.RowNumber })
}

func (e Entry) hasSameGroup(other Entry) bool {
	if e.Group == nil || other.Group == nil {
		return e.Group == other.Group
	}
	return e.Group.ID == other.Group.ID
}

func (b *planBuilder) skipRecord(record Record, reason string) {
	b.plan.SkippedRows = append(b.plan.SkippedRows, SkippedRow{RowNumber: record.RowNumber, Text: record.FullName, Reason: reason})
}

func (b *planBuilder) rejectRecord(record Record, message string) {
	record.Errors = append(record.Errors, message)
	b.plan.InvalidRecords = append(b.plan.InvalidRecords, record)
}
