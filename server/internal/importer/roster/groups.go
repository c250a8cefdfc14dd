package roster

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/internal/problem"
)

// Group is an active group of the course.
type Group struct {
	ID   uuid.UUID
	Name string
	// MonthlyFeeMinor is the fee before a student's discount.
	MonthlyFeeMinor int64
}

// GroupChoice is the admin's decision on a group name of the file.
type GroupChoice struct {
	Name string
	// GroupID is nil to import the rows without a group.
	GroupID *uuid.UUID
}

// GroupMatch is a distinct group name of the file, and what it stands for.
type GroupMatch struct {
	Name     string
	RowCount int
	// Groups has several entries for a cell that lists several groups, and none when the name is
	// left out or unresolved.
	Groups     []Group
	IsResolved bool
}

// groupResolver matches the group names of a file, without regard to case, accents or spacing.
type groupResolver struct {
	groupsByKey  map[string][]Group
	choicesByKey map[string][]Group
	matchesByKey map[string]*GroupMatch
	matches      []*GroupMatch
}

func toGroupKey(name string) string {
	if key := strings.ReplaceAll(FoldText(name), " ", ""); key != "" {
		return key
	}
	return name
}

func newGroupResolver(groups []Group, choices []GroupChoice) *groupResolver {
	resolver := &groupResolver{
		groupsByKey:  map[string][]Group{},
		choicesByKey: map[string][]Group{},
		matchesByKey: map[string]*GroupMatch{},
	}
	for _, group := range groups {
		key := toGroupKey(group.Name)
		resolver.groupsByKey[key] = append(resolver.groupsByKey[key], group)
	}
	// A choice of a group that is not in groups is ignored, which leaves its name unresolved.
	for _, choice := range choices {
		if choice.GroupID == nil {
			resolver.choicesByKey[toGroupKey(choice.Name)] = nil
		} else if index := slices.IndexFunc(groups, func(group Group) bool { return group.ID == *choice.GroupID }); index >= 0 {
			resolver.choicesByKey[toGroupKey(choice.Name)] = groups[index : index+1]
		}
	}
	return resolver
}

// resolveGroups returns the groups of record, or a message for the user.
func (r *groupResolver) resolveGroups(record Record) (groups []Group, message string) {
	if record.GroupName == "" {
		return nil, ""
	}
	key := toGroupKey(record.GroupName)
	match := r.matchesByKey[key]
	if match == nil {
		match = &GroupMatch{Name: record.GroupName}
		if match.Groups, match.IsResolved = r.choicesByKey[key]; !match.IsResolved {
			match.Groups, match.IsResolved = r.findGroups(record.GroupName)
		}
		r.matchesByKey[key] = match
		r.matches = append(r.matches, match)
	}
	match.RowCount++

	switch {
	case !match.IsResolved && len(r.groupsByKey[key]) > 1:
		return nil, fmt.Sprintf("Several groups are named “%s”", problem.Abbreviate(record.GroupName))
	case !match.IsResolved:
		return nil, fmt.Sprintf("There is no group “%s”", problem.Abbreviate(record.GroupName))
	case len(match.Groups) > 1 && record.OpeningBalanceMinor > 0:
		return nil, "It is unclear which group the debt is for. Give each group its own row"
	default:
		return match.Groups, ""
	}
}

// findGroups returns the group named name, or the groups that name lists.
func (r *groupResolver) findGroups(name string) ([]Group, bool) {
	if groups := r.groupsByKey[toGroupKey(name)]; len(groups) == 1 {
		return groups, true
	}
	var listedGroups []Group
	for part := range strings.FieldsFuncSeq(name, func(character rune) bool { return strings.ContainsRune(",;/&", character) }) {
		groups := r.groupsByKey[toGroupKey(part)]
		if len(groups) != 1 || slices.Contains(listedGroups, groups[0]) {
			return nil, false
		}
		listedGroups = append(listedGroups, groups[0])
	}
	return listedGroups, len(listedGroups) > 0
}
