# From the repository's root: docker build -f deploy/Dockerfile -t mvm .
# The speech libraries need glibc, so Alpine won't do.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/mvm --ignore-scripts ./multilingual-video-meeting-*.tgz

FROM node:24-bookworm-slim
# LiveKit's client checks an outside LiveKit's certificate against the system's authorities.
RUN apt-get update && apt-get install -y --no-install-recommends ca-certificates && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data /cache
COPY --from=build /opt/mvm /opt/mvm
ENV PATH=/opt/mvm/bin:$PATH MVM_DATA_DIR=/data XDG_CACHE_HOME=/cache
USER node
VOLUME ["/data", "/cache"]
ENTRYPOINT ["mvm"]
CMD ["serve"]
