package auth

import (
	"context"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/ratelimit"
)

// A crew shares one IP address, so the tight limit is on one account from one address. The wider
// limits count only what the tight one lets through.
const (
	failureWindow         = 15 * time.Minute
	maxFailuresPerClient  = 10
	maxFailuresPerAccount = 50
	maxFailuresPerAddress = 300
	maxResetMailsPerHour  = 5
)

func getSignInLimits(ctx context.Context, email string) []ratelimit.Limit {
	return getAccountLimits(ctx, "sign_in "+email)
}

func getResetCodeLimits(ctx context.Context, email string) []ratelimit.Limit {
	return getAccountLimits(ctx, "reset_code "+email)
}

func getAccountLimits(ctx context.Context, accountKey string) []ratelimit.Limit {
	return []ratelimit.Limit{
		{Key: accountKey + " " + getClientNetwork(ctx), MaxCount: maxFailuresPerClient, Window: failureWindow},
		{Key: accountKey, MaxCount: maxFailuresPerAccount, Window: failureWindow},
	}
}

// getInviteCodeLimits also limits the address as a whole, because a sign-up can name any e-mail address.
func getInviteCodeLimits(ctx context.Context, email string) []ratelimit.Limit {
	addressKey := "invite_code " + getClientNetwork(ctx)
	return []ratelimit.Limit{
		{Key: addressKey + " " + email, MaxCount: maxFailuresPerClient, Window: failureWindow},
		{Key: addressKey, MaxCount: maxFailuresPerAddress, Window: failureWindow},
	}
}

func getPasswordChangeLimits(memberID uuid.UUID) []ratelimit.Limit {
	return []ratelimit.Limit{{Key: "password_change " + memberID.String(), MaxCount: maxFailuresPerClient, Window: failureWindow}}
}

func getResetMailLimit(email string) ratelimit.Limit {
	return ratelimit.Limit{Key: "reset_mail " + email, MaxCount: maxResetMailsPerHour, Window: time.Hour}
}

// getClientNetwork returns the sender's IPv4 address, or its IPv6 /64, within which one client
// can choose any address.
func getClientNetwork(ctx context.Context) string {
	const subscriberPrefixBits = 64
	text := access.GetClientAddress(ctx)
	address, err := netip.ParseAddr(text)
	if err != nil || address.Unmap().Is4() {
		return text
	}
	return netip.PrefixFrom(address, subscriberPrefixBits).Masked().String()
}
