FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
# Compiled into the desktop app. All three may stay empty.
ARG EXPO_PUBLIC_BACKEND_EU
ARG EXPO_PUBLIC_BACKEND_NA
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /app
RUN npm init --yes && npm install /tmp/gtd-organizer-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /app /app
RUN mkdir /data && chown node:node /data
USER node
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 8443
ENTRYPOINT ["gtd-organizer"]
