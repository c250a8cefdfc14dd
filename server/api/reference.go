package api

// NewOptionalReference returns the reference in the columns of an outer join, or nil when they are NULL.
func NewOptionalReference(id *UUID, name *string) *NamedReference {
	if id == nil || name == nil {
		return nil
	}
	return &NamedReference{ID: *id, Name: *name}
}
