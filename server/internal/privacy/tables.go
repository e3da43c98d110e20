package privacy

import (
	"slices"
	"strings"
)

// KeepRows is the Erasure of a table that holds nothing personal once the member is anonymous.
const KeepRows = "keep"

// PersonalTable says how one table that refers to members is exported and erased.
type PersonalTable struct {
	Name string
	// OwnerColumn holds the member whom a row is about. The export has such a row in full.
	OwnerColumn string
	// MentionColumns hold other members, such as a row's creator. Their export has the row's ID.
	MentionColumns []string
	// WithheldColumns are never exported: secrets and the company's costs.
	WithheldColumns []string
	// Erasure is KeepRows, or a statement that may use @company_id, @member_id and @email.
	Erasure string
	// Entity, if set, is the live update that Erasure causes.
	Entity string
}

// ListMemberColumns returns every column of the table that refers to a member.
func (t PersonalTable) ListMemberColumns() []string {
	if t.OwnerColumn == "" {
		return t.MentionColumns
	}
	return slices.Concat([]string{t.OwnerColumn}, t.MentionColumns)
}

// internalColumns serve synchronization and search, and are left out of every export.
var internalColumns = []string{"company_id", "changed_at", "field_updated_at", "search_text"}

var createdBy = []string{"created_by"}

// PersonalTables lists every table that refers to a member. A test compares it with the schema.
var PersonalTables = []PersonalTable{
	{
		// Refresh tokens are deleted with their auth session.
		Name: "auth_sessions", OwnerColumn: "member_id", Erasure: deleteOwnRows("auth_sessions"),
	},
	{
		Name: "password_resets", OwnerColumn: "member_id", MentionColumns: createdBy, WithheldColumns: []string{"encrypted_code"},
		Erasure: deleteOwnRows("password_resets"),
	},
	{
		Name: "outgoing_mails", OwnerColumn: "member_id", WithheldColumns: []string{"encrypted_message"},
		Erasure: deleteOwnRows("outgoing_mails"),
	},
	{
		Name: "invites", OwnerColumn: "used_by", MentionColumns: createdBy, WithheldColumns: []string{"code"},
		Erasure: "DELETE FROM invites WHERE company_id = @company_id AND email = @email", Entity: "invite",
	},
	{Name: "audit_logs", OwnerColumn: "member_id", MentionColumns: []string{"entity_id"}, Erasure: KeepRows},
	{Name: "customers", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "contacts", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "interactions", OwnerColumn: "member_id", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "projects", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "tasks", OwnerColumn: "assignee_id", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "assets", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "holidays", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "leave_allowances", OwnerColumn: "member_id", Erasure: KeepRows},
	{
		Name: "leave_requests", OwnerColumn: "member_id", MentionColumns: []string{"reviewer_id", "cancelled_by", "created_by"},
		Erasure: clearOwnColumns("leave_requests", "encrypted_note", "encrypted_reason", "encrypted_cancel_reason"),
		Entity:  "leave_request",
	},
	{Name: "assignments", OwnerColumn: "member_id", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "sites", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "scans", OwnerColumn: "member_id", Erasure: KeepRows},
	{Name: "work_sessions", OwnerColumn: "member_id", Erasure: KeepRows},
	{
		Name: "corrections", OwnerColumn: "member_id", MentionColumns: createdBy,
		Erasure: clearOwnColumns("corrections", "reason"), Entity: "correction",
	},
	{
		Name: "correction_requests", OwnerColumn: "member_id", MentionColumns: []string{"reviewer_id"},
		Erasure: clearOwnColumns("correction_requests", "message", "reply"), Entity: "correction_request",
	},
	{Name: "materials", MentionColumns: createdBy, Erasure: KeepRows},
	{
		Name: "stock_movements", OwnerColumn: "member_id", MentionColumns: createdBy, WithheldColumns: []string{"unit_cost"},
		Erasure: KeepRows,
	},
	{
		// A notification about a member holds a placeholder for their name, so it can stay.
		Name: "notifications", OwnerColumn: "member_id", MentionColumns: []string{"subject_member_id"},
		Erasure: deleteOwnRows("notifications"), Entity: "notification",
	},
	{
		Name: "push_tokens", OwnerColumn: "member_id", WithheldColumns: []string{"encrypted_token"},
		Erasure: deleteOwnRows("push_tokens"),
	},
	{Name: "point_events", OwnerColumn: "member_id", Erasure: KeepRows},
	{Name: "pay_rates", OwnerColumn: "member_id", MentionColumns: createdBy, Erasure: KeepRows},
	{Name: "member_days", OwnerColumn: "member_id", Erasure: KeepRows},
	{Name: "member_months", OwnerColumn: "member_id", Erasure: KeepRows},
	{Name: "project_days", OwnerColumn: "member_id", Erasure: KeepRows},
}

const ownRowsCondition = " WHERE company_id = @company_id AND member_id = @member_id"

func deleteOwnRows(tableName string) string { return "DELETE FROM " + tableName + ownRowsCondition }

func clearOwnColumns(tableName string, columns ...string) string {
	return "UPDATE " + tableName + " SET " + strings.Join(columns, " = NULL, ") + " = NULL" + ownRowsCondition
}
