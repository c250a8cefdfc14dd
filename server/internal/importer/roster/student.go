package roster

import "slices"

// Entry is a group of a student, an opening balance, or both.
type Entry struct {
	RowNumber           int
	Group               *Group
	OpeningBalanceMinor int64
}

// Student is a student to add.
type Student struct {
	Identity
	ImportKey  []byte
	ParentName string
	// DiscountBasisPoints is nil when no row of the student gives one.
	DiscountBasisPoints *int
	Entries             []Entry
}

// GetDiscount returns the discount in basis points, which is 0 unless a row gives one.
func (s *Student) GetDiscount() int {
	if s.DiscountBasisPoints == nil {
		return 0
	}
	return *s.DiscountBasisPoints
}

// ListRowNumbers returns the rows that the student comes from.
func (s *Student) ListRowNumbers() []int {
	rowNumbers := make([]int, len(s.Entries))
	for index, entry := range s.Entries {
		rowNumbers[index] = entry.RowNumber
	}
	return slices.Compact(rowNumbers)
}

// ListGroups returns the groups that the student joins.
func (s *Student) ListGroups() []Group {
	var groups []Group
	for _, entry := range s.Entries {
		if entry.Group != nil {
			groups = append(groups, *entry.Group)
		}
	}
	return groups
}

// SumOpeningBalance returns the student's debts less their credits.
func (s *Student) SumOpeningBalance() int64 {
	var balanceMinor int64
	for _, entry := range s.Entries {
		balanceMinor += entry.OpeningBalanceMinor
	}
	return balanceMinor
}
