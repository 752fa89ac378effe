FROM node:24-slim AS install
WORKDIR /app
COPY . .
RUN npm install --global "$(node -p 'require("./package.json").packageManager')" \
  && bun install --frozen-lockfile --ignore-scripts --production --filter @photo-vault/server

FROM node:24-slim
WORKDIR /app
COPY --from=install /app/node_modules node_modules
COPY --from=install /app/packages/core packages/core
COPY --from=install /app/packages/server packages/server
RUN install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 VAULT_DATA_DIR=/data
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
# Local mode listens on the container's own loopback, where nothing could reach it.
CMD ["sh", "-c", ": ${PUBLIC_URL:?set it to the https address that devices use} && exec node packages/server/src/cli.ts"]
