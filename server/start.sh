#!/bin/sh
# Starts the release server, or the entry file that the benchmark passes, from the repository's root.
# Without these settings, V8 and glibc keep several times the memory that the server uses.

# Returns large blocks, such as a password hash's 19 MB, to the system. Otherwise each thread keeps its own.
export MALLOC_MMAP_THRESHOLD_=1048576

# An import calls the exposed `gc` between its phases.
exec node --max-semi-space-size=4 --heap-growing-percent=20 --expose-gc --import tsx "${1:-server/main.ts}"
