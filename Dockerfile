FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000

COPY package.json package-lock.json .npmrc ./
COPY domain/package.json domain/
COPY server/package.json server/
# The root's install hook patches the phone's libraries, which are left out here.
RUN npm ci --workspace server --workspace domain --omit=dev --ignore-scripts && npm cache clean --force

COPY domain domain
COPY server server

USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(r => process.exit(r.ok ? 0 : 1))"]
# Not through npm, so that the stop signal reaches the server.
CMD ["node", "--import", "tsx", "server/main.ts"]
