# A public server on one Linux machine. See docs/deploying.md.
name: mvm

x-service: &service # Media then skips Docker's NAT, and the server's plain HTTP stays on loopback.
  network_mode: host
  restart: unless-stopped
  read_only: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }

services:
  server:
    <<: *service
    build: { context: .., dockerfile: deploy/Dockerfile }
    env_file: .env
    volumes: ['data:/data', 'cache:/cache']
    tmpfs: [/tmp]
    # Reaps what is left when LiveKit or a model's process dies.
    init: true
    # The server takes up to 20 s to finish pending captions.
    stop_grace_period: 30s
    healthcheck:
      test:
        [
          CMD,
          node,
          -e,
          "fetch('http://127.0.0.1:${MVM_PORT:-8080}/readyz').then((reply) => process.exit(reply.ok ? 0 : 1))",
        ]
      # The first start downloads the models.
      start_period: 10m

  proxy:
    <<: *service
    image: traefik:v3.7
    cap_add: [NET_BIND_SERVICE]
    env_file: proxy.env
    environment:
      MVM_PUBLIC_URL: ${MVM_PUBLIC_URL:?Copy example.env to .env, and put your names in it}
      MVM_TURN_DOMAIN: ${MVM_TURN_DOMAIN:-}
      MVM_PORT: ${MVM_PORT:-}
      MVM_TURN_PORT: ${MVM_TURN_PORT:-}
    volumes: ['./routes.yaml:/etc/mvm/routes.yaml:ro,z', 'certificates:/var/lib/mvm-proxy']

volumes:
  data:
  cache:
  certificates:
