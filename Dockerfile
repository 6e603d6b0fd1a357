FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/rafta
RUN npm install --no-audit --no-fund /tmp/rafta-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/rafta /opt/rafta
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/rafta/node_modules/.bin:$PATH RAFTA_HOST=0.0.0.0 RAFTA_PORT=3000 RAFTA_DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:$RAFTA_PORT/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["rafta"]
CMD ["serve"]
