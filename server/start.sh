#!/bin/sh
# Starts the release server, or the entry file that the benchmark passes, from the repository's root.
# Without these settings, V8 and glibc keep several times the memory that the server uses.

# A bundle needs 40 MB less than the TypeScript loader, which is kept for a full or read-only disk.
# It is renamed into place, because another server may be starting from the same directory.
write_bundle() {
  node_modules/.bin/esbuild "$1" --bundle --platform=node --format=esm --log-level=silent \
    --packages=external --alias:@chalkline/domain=./domain --outfile="$2.$$" && mv "$2.$$" "$2" && return
  rm -f "$2.$$"
  return 1
}

entry=${1:-server/main.ts}
bundle=${entry%.ts}.bundle.mjs
if write_bundle server/modules/imports/worker.ts server/worker.bundle.mjs &&
  write_bundle server/backups/rotation.ts server/rotation.bundle.mjs &&
  write_bundle "$entry" "$bundle"; then
  set -- "$bundle"
else
  set -- --import tsx "$entry"
fi

# Returns large blocks, such as a password hash's 19 MB, to the system. Otherwise each thread keeps its own.
export MALLOC_MMAP_THRESHOLD_=1048576
# Keeps the smaller blocks that each request frees, which would otherwise be returned and requested again.
export MALLOC_TRIM_THRESHOLD_=1048576
# Lets an import's thread reuse the memory that the main thread's page cache gives up for it.
export MALLOC_ARENA_MAX=1

# An import calls the exposed `gc` between its phases.
exec node --max-semi-space-size=8 --heap-growing-percent=20 --expose-gc "$@"
