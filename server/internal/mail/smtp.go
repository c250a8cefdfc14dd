package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Security is how the connection to the SMTP server is encrypted.
type Security string

// The values of Security.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// SMTPConfig describes an SMTP server. Its tags name the environment variables that set it.
type SMTPConfig struct {
	Host     string   `env:"SMTP_HOST"`
	Port     int      `env:"SMTP_PORT"     envDefault:"587"`
	Security Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string   `env:"SMTP_USERNAME"`
	Password string   `env:"SMTP_PASSWORD"`
	From     string   `env:"SMTP_FROM"`
	// Timeout bounds each of connecting, the handshake and the transfer of a message.
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"5s"`
}

// SMTPSender is a Sender that opens one connection per message. It is safe for concurrent use.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config. It does not connect to the server.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}

	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(config.Timeout)}
	switch config.Security {
	case SecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY %q is not one of starttls, tls and none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}

	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	encoded.FromMailAddress(s.from)
	if err := encoded.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	// go-mail applies ctx only to connecting. An abandoned transfer ends by its own timeouts.
	result := make(chan error, 1)
	go func() { result <- s.client.DialAndSendWithContext(ctx, encoded) }()
	var err error
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		return fmt.Errorf("send through %s: %w", s.client.ServerAddr(), err)
	}
	return nil
}
