package teacher

import (
	"fmt"
	"html/template"
	"strings"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/mail"
)

var invitationTemplate = template.Must(template.New("invitation").Parse(`<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#F6F5FC;font:15px/1.5 sans-serif;color:#181727">
<div style="max-width:480px;margin:auto;padding:28px;border-radius:24px;background:#FFFFFF">
<h1 style="margin:0;font-size:20px;color:#5D3EDA">Classtally</h1>
{{range .}}<p>{{.}}</p>
{{end}}</div>
</body>
</html>`))

func composeInvitation(inviter access.Member, teacher api.Teacher) (mail.Message, error) {
	role := "a teacher"
	if teacher.Role == api.RoleAdmin {
		role = "an admin"
	}
	paragraphs := []string{
		fmt.Sprintf("Hello %s,", teacher.DisplayName),
		fmt.Sprintf("%s has invited you to %s as %s.", inviter.DisplayName, inviter.Course.Name, role),
		fmt.Sprintf("Open the Classtally app, tap “Continue with Google” and choose %s.", teacher.Email),
		"If you did not expect this invitation, you can ignore it.",
	}
	var html strings.Builder
	if err := invitationTemplate.Execute(&html, paragraphs); err != nil {
		return mail.Message{}, fmt.Errorf("render invitation: %w", err)
	}
	return mail.Message{
		To:      teacher.Email,
		Subject: fmt.Sprintf("Join %s on Classtally", inviter.Course.Name),
		Text:    strings.Join(paragraphs, "\n\n"),
		HTML:    html.String(),
	}, nil
}
