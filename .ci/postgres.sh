# Source this from bash. It starts a throw-away PostgreSQL on loopback, exports
# TEST_DATABASE_URL, and removes the cluster when the sourcing shell exits.

if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
  as_root=()
  [ "$(id -u)" = 0 ] || as_root=(sudo)
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi

postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
postgres_dir=$(mktemp -d /tmp/camper-postgres-XXXXXX)
postgres_port=$(node -e "
  const server = require('net').createServer().listen(0, '127.0.0.1', () => {
    console.log(String(server.address().port));
    server.close();
  })")

# PostgreSQL refuses to run as root.
postgres_user=()
if [ "$(id -u)" = 0 ]; then
  postgres_user=(runuser -u postgres --)
  chown postgres "$postgres_dir"
fi

run_postgres_tool() {
  (cd "$postgres_dir" && "${postgres_user[@]}" "$postgres_bin/$1" -D data "${@:2}" >/dev/null)
}

stop_postgres() {
  run_postgres_tool pg_ctl -m immediate stop
  rm -rf "$postgres_dir"
}

run_postgres_tool initdb --username test --auth trust --encoding UTF8 --no-locale --no-sync
trap stop_postgres EXIT
run_postgres_tool pg_ctl --wait --log log \
  -o "-h 127.0.0.1 -p $postgres_port -k $postgres_dir" start
export TEST_DATABASE_URL="postgres://test@127.0.0.1:$postgres_port/postgres"
