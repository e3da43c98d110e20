package access

import "context"

type clientAddressKey struct{}

// WithClientAddress stores the IP address of a request's sender.
func WithClientAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the IP address of the sender of a request to a public operation.
func GetClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}
