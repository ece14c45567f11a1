# The server, PostgreSQL, and Caddy for a public certificate. See docs/self-hosting.md.
name: gtd-organizer

services:
  server:
    build: ..
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      DATABASE_URL: postgres://gtd@database/gtd
      PGPASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in deploy/.env}
      # No port is published, so only the other containers can reach it.
      TRUST_PROXY: uniquelocal
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      SIGNUP: ${SIGNUP:-open}
      REGION: ${REGION:-custom}
    volumes:
      - server:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: gtd
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    # At the default verbosity an error's log line can quote a user's row.
    command: postgres -c log_error_verbosity=terse
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username gtd
      interval: 2s
      retries: 30
    volumes:
      - database:/var/lib/postgresql/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data

volumes:
  server:
  database:
  caddy:
