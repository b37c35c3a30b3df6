services:
  skinscan:
    build: .
    restart: unless-stopped
    # Only this machine can connect. Put an HTTPS proxy in front, and set PUBLIC_URL and TRUSTED_PROXIES in .env.
    ports: ['127.0.0.1:8787:8787']
    env_file: [{ path: .env, required: false }]
    volumes: ['data:/data']
    stop_grace_period: 30s

volumes:
  data:
