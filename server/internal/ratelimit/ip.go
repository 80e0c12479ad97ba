package ratelimit

import "net/netip"

// ipv6SubscriberBits is the prefix length that one subscriber controls.
const ipv6SubscriberBits = 64

// NormalizeIP returns the key under which a client address is limited: an IPv4 address itself, or
// the /64 network of an IPv6 address.
func NormalizeIP(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
