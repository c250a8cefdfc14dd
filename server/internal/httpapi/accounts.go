package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	session, err := s.Auth.SignInWithGoogle(ctx, request.Body.IDToken)
	return api.SignInWithGoogle200JSONResponse{NewSessionJSONResponse: session}, err
}

func (s *Server) SignInWithCode(ctx context.Context, request api.SignInWithCodeRequestObject) (api.SignInWithCodeResponseObject, error) {
	session, err := s.Auth.SignInWithCode(ctx, *request.Body, getClientAddress(ctx))
	return api.SignInWithCode200JSONResponse{NewSessionJSONResponse: session}, err
}

func (s *Server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := s.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx)
}

func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := s.Auth.GetAccount(ctx)
	return api.GetAccount200JSONResponse(account), err
}

func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Auth.DeleteAccount(ctx)
}
