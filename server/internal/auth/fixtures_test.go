package auth_test

import (
	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

const (
	email    = "dana@example.com"
	password = "correct horse"
)

func postAnonymously(server *apitest.Server, path string, body apitest.JSON) *apitest.Response {
	return server.NewClient("").Post(path, body)
}

func signUpCompany(server *apitest.Server) api.AuthSession {
	body := apitest.JSON{"email": email, "password": password, "name": "Dana", "companyName": "Northgate"}
	return apitest.Decode[api.AuthSession](postAnonymously(server, "/auth/signup", body))
}

func createInvite(admin *apitest.Client, role api.Role) api.Invite {
	return apitest.Decode[api.Invite](admin.Post("/invites", apitest.JSON{"role": role}))
}

func joinCompany(server *apitest.Server, address, inviteCode string) *apitest.Response {
	return postAnonymously(server, "/auth/signup", apitest.JSON{"email": address, "password": password, "inviteCode": inviteCode})
}

func signIn(server *apitest.Server, address, typedPassword string) *apitest.Response {
	return postAnonymously(server, "/auth/login", apitest.JSON{"email": address, "password": typedPassword})
}

func refreshSession(server *apitest.Server, session api.AuthSession) *apitest.Response {
	return postAnonymously(server, "/auth/refresh", apitest.JSON{"refreshToken": session.RefreshToken})
}

func getMe(server *apitest.Server, session api.AuthSession) *apitest.Response {
	return server.NewClient(session.AccessToken).Get("/me")
}

func listStatuses(responses []*apitest.Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	return statuses
}
