package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListCourses(ctx context.Context, _ api.ListCoursesRequestObject) (api.ListCoursesResponseObject, error) {
	memberships, err := s.Courses.ListCourses(ctx)
	return api.ListCourses200JSONResponse{Items: memberships}, err
}

func (s *Server) CreateCourse(ctx context.Context, request api.CreateCourseRequestObject) (api.CreateCourseResponseObject, error) {
	membership, err := s.Courses.CreateCourse(ctx, *request.Body)
	return api.CreateCourse201JSONResponse(membership), err
}

func (s *Server) GetCourse(ctx context.Context, _ api.GetCourseRequestObject) (api.GetCourseResponseObject, error) {
	membership, err := s.Courses.GetCourse(ctx)
	return api.GetCourse200JSONResponse(membership), err
}

func (s *Server) UpdateCourse(ctx context.Context, request api.UpdateCourseRequestObject) (api.UpdateCourseResponseObject, error) {
	membership, err := s.Courses.UpdateCourse(ctx, *request.Body)
	return api.UpdateCourse200JSONResponse(membership), err
}

func (s *Server) DeleteCourse(ctx context.Context, request api.DeleteCourseRequestObject) (api.DeleteCourseResponseObject, error) {
	return api.DeleteCourse204Response{}, s.Courses.DeleteCourse(ctx, request.Body.Name)
}

func (s *Server) ListCurrencies(ctx context.Context, _ api.ListCurrenciesRequestObject) (api.ListCurrenciesResponseObject, error) {
	currencies, err := s.Courses.ListCurrencies(ctx)
	return api.ListCurrencies200JSONResponse{Items: currencies}, err
}
