# Traefik's routes. It fills in the double braces from the server's own settings, even those in comments.
http:
  routers:
    app:
      entryPoints: [https]
      rule: Host(`{{ (urlParse (env "MVM_PUBLIC_URL")).hostname }}`)
      service: app
      tls: { certResolver: automatic }
  services:
    app:
      loadBalancer:
        servers:
          - url: http://127.0.0.1:{{ env "MVM_PORT" | default "8080" }}

# {{ if env "MVM_TURN_DOMAIN" }}
tcp:
  routers:
    turn:
      entryPoints: [https]
      rule: HostSNI(`{{ env "MVM_TURN_DOMAIN" }}`)
      service: turn
      tls: { certResolver: automatic, options: turn }
  services:
    turn:
      loadBalancer:
        servers:
          - address: 127.0.0.1:{{ env "MVM_TURN_PORT" | default "5349" }}

tls:
  options:
    turn:
      # By default, a client that names TURN as its protocol (RFC 7443) would be refused.
      alpnProtocols: [stun.turn, http/1.1, acme-tls/1]
# {{ end }}
