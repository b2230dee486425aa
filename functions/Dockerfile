# Runs runConversionJob on Cloud Run, with LibreOffice. The build context is functions/dist.

FROM node:24-trixie-slim AS build
WORKDIR /app
COPY package.json ./
RUN npm install --omit=dev --no-audit --no-fund
COPY index.js render-worker.mjs ./

# Debian 13 with LibreOffice, fonts and tini. Gotenberg's own server is never started.
FROM gotenberg/gotenberg:8.37.0-libreoffice-cloudrun
COPY --from=build /usr/local/bin/node /usr/local/bin/node
COPY --from=build /app /app
WORKDIR /app
ENV NODE_ENV=production FUNCTION_TARGET=deckroam.runConversionJob FUNCTION_SIGNATURE_TYPE=cloudevent
ENTRYPOINT ["/usr/bin/tini", "--"]
CMD ["node", "node_modules/.bin/functions-framework"]
