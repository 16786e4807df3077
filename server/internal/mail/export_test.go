package mail

import (
	"crypto/x509"
	"net"
)

// TreatAsRemote applies the rules for a remote server to one on loopback, trusting only rootCAs.
func (s *SMTPSender) TreatAsRemote(rootCAs *x509.CertPool) {
	s.rootCAs = rootCAs
	s.isLoopback = func(net.IP) bool { return false }
}

// UseImplicitTLS applies the rules of port 465, which a test cannot listen on.
func (s *SMTPSender) UseImplicitTLS() {
	s.usesImplicitTLS = true
}
