// Package syllabus keeps each group's ordered topics. Admins and the group's teachers may read
// and change them.
package syllabus

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

const maxTopicCount = 500

// Service implements the syllabus operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// GetSyllabus returns the topics of groupID.
func (s *Service) GetSyllabus(ctx context.Context, groupID uuid.UUID) (api.Syllabus, error) {
	member, err := access.RequireGroupStaff(ctx, s.db.Queries, groupID)
	if err != nil {
		return api.Syllabus{}, err
	}
	return loadSyllabus(ctx, s.db.Queries, member.Course.ID, groupID)
}

// AddTopics appends topics to the syllabus of groupID.
func (s *Service) AddTopics(ctx context.Context, groupID uuid.UUID, input api.SyllabusTopicsInput) (api.Syllabus, error) {
	titles := make([]string, len(input.Titles))
	for index, title := range input.Titles {
		titles[index] = normalizeTitle(title)
	}
	return s.changeSyllabus(ctx, groupID, func(queries *store.Queries, courseID uuid.UUID, current api.Syllabus) error {
		if topicCount := len(current.Topics) + len(titles); topicCount > maxTopicCount {
			return problem.Invalid("titles", fmt.Sprintf("A syllabus holds up to %d topics", maxTopicCount),
				fmt.Sprintf("topic count %d exceeds %d", topicCount, maxTopicCount))
		}
		return queries.AppendSyllabusTopics(ctx, store.AppendSyllabusTopicsParams{CourseID: courseID, GroupID: groupID, Titles: titles})
	})
}

// ReorderTopics puts the topics of groupID in the order of input, which must name all of them.
func (s *Service) ReorderTopics(ctx context.Context, groupID uuid.UUID, input api.SyllabusOrderInput) (api.Syllabus, error) {
	return s.changeSyllabus(ctx, groupID, func(queries *store.Queries, courseID uuid.UUID, current api.Syllabus) error {
		isOmitted := func(topic api.SyllabusTopic) bool { return !slices.Contains(input.TopicIds, topic.ID) }
		if len(input.TopicIds) != len(current.Topics) || slices.ContainsFunc(current.Topics, isOmitted) {
			return problem.Conflict("syllabus_changed", "Someone else changed this syllabus. Try again.",
				"topicIds is not a permutation of the group's topics")
		}
		return queries.ReorderSyllabusTopics(ctx, store.ReorderSyllabusTopicsParams{CourseID: courseID, GroupID: groupID, TopicIds: input.TopicIds})
	})
}

// RenameTopic changes the title of topicID.
func (s *Service) RenameTopic(ctx context.Context, topicID uuid.UUID, input api.SyllabusTopicInput) (api.Syllabus, error) {
	groupID, err := s.getTopicGroupID(ctx, topicID)
	if err != nil {
		return api.Syllabus{}, err
	}
	return s.changeSyllabus(ctx, groupID, func(queries *store.Queries, courseID uuid.UUID, _ api.Syllabus) error {
		return queries.RenameSyllabusTopic(ctx, store.RenameSyllabusTopicParams{CourseID: courseID, ID: topicID, Title: normalizeTitle(input.Title)})
	})
}

// DeleteTopic deletes topicID. The lessons that covered it are left without a topic.
func (s *Service) DeleteTopic(ctx context.Context, topicID uuid.UUID) (api.Syllabus, error) {
	groupID, err := s.getTopicGroupID(ctx, topicID)
	if err != nil {
		return api.Syllabus{}, err
	}
	return s.changeSyllabus(ctx, groupID, func(queries *store.Queries, courseID uuid.UUID, _ api.Syllabus) error {
		return queries.DeleteSyllabusTopic(ctx, store.DeleteSyllabusTopicParams{CourseID: courseID, ID: topicID})
	})
}

func (s *Service) getTopicGroupID(ctx context.Context, topicID uuid.UUID) (uuid.UUID, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return uuid.Nil, err
	}
	groupID, err := s.db.GetSyllabusTopicGroupID(ctx, store.GetSyllabusTopicGroupIDParams{CourseID: member.Course.ID, ID: topicID})
	return groupID, problem.NotFoundIfNoRows(err, "topic")
}

// changeSyllabus authorizes the caller, runs change while the syllabus is locked, and returns the result.
func (s *Service) changeSyllabus(
	ctx context.Context, groupID uuid.UUID, change func(queries *store.Queries, courseID uuid.UUID, current api.Syllabus) error,
) (api.Syllabus, error) {
	var changed api.Syllabus
	err := s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		member, err := access.RequireGroupStaff(ctx, queries, groupID)
		if err != nil {
			return err
		}
		courseID := member.Course.ID
		if err := queries.LockSyllabus(ctx, store.LockSyllabusParams{CourseID: courseID, GroupID: groupID}); err != nil {
			return fmt.Errorf("lock syllabus: %w", err)
		}
		current, err := loadSyllabus(ctx, queries, courseID, groupID)
		if err != nil {
			return err
		}
		if err := change(queries, courseID, current); err != nil {
			return err
		}
		if changed, err = loadSyllabus(ctx, queries, courseID, groupID); err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, realtime.Event{CourseID: courseID, Topic: realtime.TopicLessons, GroupID: &groupID})
	})
	return changed, err
}

func loadSyllabus(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID) (api.Syllabus, error) {
	group, err := queries.GetGroupReference(ctx, store.GetGroupReferenceParams{CourseID: courseID, ID: groupID})
	if err != nil {
		return api.Syllabus{}, problem.NotFoundIfNoRows(err, "group")
	}
	topics, err := queries.ListSyllabusTopics(ctx, store.ListSyllabusTopicsParams{CourseID: courseID, GroupID: groupID})
	if err != nil {
		return api.Syllabus{}, fmt.Errorf("list topics: %w", err)
	}
	syllabus := api.Syllabus{Group: api.NamedReference(group), Topics: make([]api.SyllabusTopic, len(topics))}
	for index, topic := range topics {
		syllabus.Topics[index] = api.SyllabusTopic{ID: topic.ID, Title: topic.Title, CoveredOn: topic.CoveredOn}
		if topic.CoveredOn != nil {
			syllabus.CoveredCount++
		}
	}
	return syllabus, nil
}

// normalizeTitle puts a pasted title on one line.
func normalizeTitle(title string) string { return strings.Join(strings.Fields(title), " ") }
