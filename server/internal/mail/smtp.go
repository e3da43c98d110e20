package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// SMTPSender is the production Sender.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender returns a sender for smtp://user:password@host:587 (STARTTLS is mandatory) or
// smtps://user:password@host:465.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		// The parser's error would repeat the password.
		return nil, errors.New("SMTP_URL must be an smtp:// or smtps:// URL")
	}
	options := []gomail.Option{gomail.WithTLSPortPolicy(gomail.TLSMandatory)}
	if address.Scheme == "smtps" {
		options = []gomail.Option{gomail.WithSSLPort(false)}
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := address.User.Password(); ok {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password),
		)
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender. Its errors leave out the recipient's address, because they are logged.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if errors.Join(email.From(s.from), email.To(message.To)) != nil {
		return errors.New("recipient address is malformed")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := s.client.DialAndSendWithContext(ctx, email)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP server answered %d: %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
