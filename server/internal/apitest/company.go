package apitest

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

// Company is a company with every module on, 20 days of leave, and one member of each role.
type Company struct {
	ID       uuid.UUID
	Server   *Server
	Admin    *Client
	Manager  *Client
	Employee *Client
}

// NewCompany stores a Company.
func (s *Server) NewCompany() *Company {
	s.t.Helper()
	row := company.Company{
		ID: database.NewID(), Name: "Test Company", Modules: company.AllModules, TimeZone: TimeZone, Currency: "EUR",
		LeaveDaysPerYear: 20, CreatedAt: s.Now(), UpdatedAt: s.Now(),
	}
	require.NoError(s.t, s.Store.Read(database.AcrossCompanies(s.t.Context())).Create(&row).Error)
	created := &Company{ID: row.ID, Server: s}
	created.Admin = created.AddMember("Test Admin", api.RoleAdmin)
	created.Manager = created.AddMember("Test Manager", api.RoleManager)
	created.Employee = created.AddMember("Test Employee", api.RoleEmployee)
	return created
}

// AddMember stores a member without a password, and returns a client that is signed in as them.
func (c *Company) AddMember(name string, role api.Role) *Client {
	server := c.Server
	server.t.Helper()
	key := database.NewKey(nil)
	row := member.Member{
		Key: key, Name: name, Email: new(key.ID.String() + "@example.com"), Role: role, Active: true,
		CreatedAt: server.Now(), UpdatedAt: server.Now(),
	}
	require.NoError(server.t, server.Store.Read(c.NewContext()).Create(&row).Error)
	return c.SignIn(row.ID)
}

// SignIn returns a client for an existing member.
func (c *Company) SignIn(memberID uuid.UUID) *Client {
	server := c.Server
	server.t.Helper()
	authSessionID, err := standin.CreateAuthSession(c.NewContext(), server.Store, memberID, server.Now())
	require.NoError(server.t, err)
	return &Client{MemberID: memberID, server: server, getToken: func() string {
		token, err := server.Authority.Issue(c.ID, authSessionID, server.Now())
		require.NoError(server.t, err)
		return token
	}}
}

// NewContext returns a context that is scoped to the company, as a job's is.
func (c *Company) NewContext() context.Context {
	c.Server.t.Helper()
	ctx, err := c.Server.Store.WithCompany(c.Server.t.Context(), c.ID, c.Server.Now())
	require.NoError(c.Server.t, err)
	return ctx
}

// DisableModules leaves every module on except modules.
func (c *Company) DisableModules(modules ...api.Module) {
	c.Server.t.Helper()
	enabled := slices.DeleteFunc(slices.Clone(company.AllModules), func(module api.Module) bool {
		return slices.Contains(modules, module)
	})
	c.Server.Exec("UPDATE companies SET modules = ? WHERE id = ?", enabled, c.ID)
}
