// Package catalog holds a valid request for every operation of the contract, and says who may send
// it. The authorization matrix, the bad-input tests and the benchmarks all run on it, and a test
// fails when the contract has an operation that the catalog lacks.
package catalog

import (
	"slices"

	"classtally/server/dev/apiclient"
)

// Audience says who may call an operation.
type Audience int

const (
	// Public operations need no session.
	Public Audience = iota
	// AnyAccount is any Google user or access code.
	AnyAccount
	// AnyCourseAccount is any admin, teacher or access code of the course.
	AnyCourseAccount
	// AnyUser is any Google user.
	AnyUser
	// AnyStaff is any admin or teacher of the course.
	AnyStaff
	// GroupStaff is an admin, or a teacher of the group that the request names.
	GroupStaff
	// Admin is an admin of the course.
	Admin
	// LinkedCode is an access code of the student that the request names.
	LinkedCode
)

// JSON is an object in a request body.
type JSON = map[string]any

// Request is one valid call.
type Request struct {
	Path string
	// Body is nil, JSON or an apiclient.RawBody.
	Body any
	// Caller is set when the call ends its caller's session or course, and so needs one of its own.
	Caller *apiclient.Client
}

// Operation is one entry of the catalog.
type Operation struct {
	// ID is the operationId in the contract.
	ID       string
	Audience Audience
	// BuildRequest arranges the records that one call needs, and returns the call.
	BuildRequest func(f *Fixture) Request
}

// ListOperations returns the whole catalog.
func ListOperations() []Operation {
	return slices.Concat(
		accountOperations, notificationOperations, codeOperations, portalOperations,
		staffOperations, groupOperations, studentOperations, enrollmentOperations,
		paymentOperations, chargeOperations, financeOperations, salaryOperations,
		lessonOperations, syllabusOperations, examOperations, documentOperations,
	)
}

// useFixedPath returns the builder of a request that has no body and names no record.
func useFixedPath(path string) func(*Fixture) Request {
	return func(*Fixture) Request { return Request{Path: path} }
}
