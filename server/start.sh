#!/bin/sh
# Starts the release server, or the entry file that the benchmark passes, from the repository's root.
# Without these settings, V8 and glibc keep several times the memory that the server uses.

# A bundle needs 40 MB less than the TypeScript loader, which is kept for a full or read-only disk.
# It is renamed into place, because another server may be starting from the same directory.
entry=${1:-server/main.ts}
bundle=${entry%.ts}.bundle.mjs
if node_modules/.bin/esbuild "$entry" --bundle --platform=node --format=esm --log-level=silent \
  --packages=external --alias:@chalkline/domain=./domain --outfile="$bundle.$$" && mv "$bundle.$$" "$bundle"; then
  set -- "$bundle"
else
  rm -f "$bundle.$$"
  set -- --import tsx "$entry"
fi

# Returns large blocks, such as a password hash's 19 MB, to the system. Otherwise each thread keeps its own.
export MALLOC_MMAP_THRESHOLD_=1048576
# Keeps the smaller blocks that each request frees, which would otherwise be returned and requested again.
export MALLOC_TRIM_THRESHOLD_=1048576

# An import calls the exposed `gc` between its phases.
exec node --max-semi-space-size=4 --heap-growing-percent=20 --expose-gc "$@"
