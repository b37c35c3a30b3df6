#!/usr/bin/env bash
# Installs the package in an empty folder and checks that it serves the whole product there.
# With no argument it installs `npm pack`'s tarball; otherwise the argument, such as a git URL.
set -euo pipefail
cd "$(dirname "$0")/.."
scratch=$(mktemp -d)
trap 'kill "${server:-}" 2>/dev/null || true; wait; rm -rf "$scratch"' EXIT

package=${1:-}
if [ -z "$package" ]; then
  npm pack --pack-destination "$scratch" >/dev/null
  package=$(echo "$scratch"/skinscan-*.tgz)
fi
cd "$scratch"
echo '{}' >package.json
npm install --loglevel=error "$package"

printf 'barcode,name,brand,ingredientsText,imageUrl\n5012345678900,Shop Cream,Shop,"Aqua, Parfum",\n' >shop.csv
PORT=0 CATALOGUE_SOURCE=shop.csv node_modules/.bin/skinscan serve >serve.log 2>&1 &
server=$!
for _ in $(seq 300); do grep -q 'running at' serve.log && break || sleep 0.2; done
url=$(grep -o 'http://[0-9.:]*' serve.log) || { cat serve.log; exit 1; }

# Every file that the service worker lists must be served, or the app would not install.
curl -fsS "$url/sw.js" | grep -o 'url:"[^"]*"' | cut -d'"' -f2 | sed "s#^#$url/#" | xargs curl -fsS --fail-early --globoff >/dev/null
token=$(curl -fsS "$url/api/auth/signup" --json '{"email":"a@example.com","password":"long enough"}' | grep -o '"accessToken":"[^"]*' | cut -d'"' -f4)
[[ $(curl -fsS "$url/api/products/barcode/5012345678900" -H "authorization: Bearer $token") == *'Shop Cream'* ]]
[[ $(curl -fsS "$url/api/openapi.json") == *'/sync'* ]]
[[ $(node_modules/.bin/skinscan score 'Aqua, Glycerin') == *Glycerin* ]]
echo 'The installed package serves the app and the API.'
