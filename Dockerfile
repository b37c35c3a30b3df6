FROM node:24-bookworm-slim AS pack
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
WORKDIR /opt/skinscan
RUN --mount=from=pack,source=/tmp,target=/packed npm install /packed/skinscan-*.tgz \
  && mkdir /data && chown node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data PATH=/opt/skinscan/node_modules/.bin:$PATH
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8787/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["skinscan"]
CMD ["serve"]
