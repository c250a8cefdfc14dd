package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFindClientAddress(t *testing.T) {
	t.Parallel()
	proxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	cases := []struct {
		name, peer, forwardedFor, expected string
		trustedProxies                     []netip.Prefix
	}{
		{"header is ignored without a configured proxy", "192.0.2.1:80", "203.0.113.9", "192.0.2.1", nil},
		{"header is ignored from another peer", "198.51.100.7:80", "203.0.113.9", "198.51.100.7", proxies},
		{"header is read from the proxy", "192.0.2.1:80", "203.0.113.9", "203.0.113.9", proxies},
		{"entry written by the client is ignored", "192.0.2.1:80", "198.51.100.7, 203.0.113.9", "203.0.113.9", proxies},
		{"chain of proxies is skipped", "192.0.2.1:80", "203.0.113.9, 192.0.2.2", "203.0.113.9", proxies},
		{"malformed entry leaves the proxy", "192.0.2.1:80", "unknown", "192.0.2.1", proxies},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			assert.Equal(t, testCase.expected, findClientAddress(request, testCase.trustedProxies).String())
		})
	}
}
